import { useRef, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { PANEL_OVERLAP, usePhotoSize } from '@/app/listing/photoLayout';
import { PhotoViewer } from '@/app/listing/PhotoViewer';
import { ListingPhoto } from '@/components/ListingPhoto';
import { Badge } from '@/components/ui/Badge';
import { spacing } from '@/constants/theme';

export function PhotoCarousel({ photoKeys }: { photoKeys: string[] }) {
  const size = usePhotoSize();
  const scrollRef = useRef<ScrollView>(null);
  const [visibleIndex, setVisibleIndex] = useState(0);
  const [zoomedIndex, setZoomedIndex] = useState<number | null>(null);

  function closeViewer(index: number) {
    scrollRef.current?.scrollTo({ x: index * size.width, animated: false });
    setZoomedIndex(null);
  }

  return (
    <View style={size}>
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setVisibleIndex(Math.round(nativeEvent.contentOffset.x / size.width))
        }
      >
        {photoKeys.map((photoKey, index) => (
          <Pressable
            key={photoKey}
            role="button"
            aria-label={`Enlarge photo ${index + 1} of ${photoKeys.length}`}
            onPress={() => setZoomedIndex(index)}
          >
            <ListingPhoto size="full" photoKey={photoKey} style={size} />
          </Pressable>
        ))}
      </ScrollView>
      {photoKeys.length > 1 && (
        <Badge
          tone="brand"
          label={`${visibleIndex + 1} / ${photoKeys.length}`}
          style={styles.counter}
        />
      )}
      {zoomedIndex !== null && (
        <PhotoViewer photoKeys={photoKeys} initialIndex={zoomedIndex} onClose={closeViewer} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  counter: {
    position: 'absolute',
    right: spacing.lg,
    bottom: PANEL_OVERLAP + spacing.md,
    pointerEvents: 'none',
  },
});
