import { type ReactNode, useRef, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { PANEL_OVERLAP, usePhotoSize } from '@/app/listing/photoLayout';
import { PhotoViewer } from '@/app/listing/PhotoViewer';
import { ListingPhoto } from '@/components/ListingPhoto';
import { Badge } from '@/components/ui/Badge';
import { CompactText } from '@/components/ui/CompactText';
import { spacing } from '@/constants/theme';

interface PhotoCarouselProps {
  photoKeys: string[];
  /** Lies over the lower left corner of the photos. */
  children: ReactNode;
}

export function PhotoCarousel({ photoKeys, children }: PhotoCarouselProps) {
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
      <CompactText>
        <View style={styles.overlay}>
          <View style={styles.labels}>{children}</View>
          {photoKeys.length > 1 && (
            <Badge tone="brand" label={`${visibleIndex + 1} / ${photoKeys.length}`} />
          )}
        </View>
      </CompactText>
      {zoomedIndex !== null && (
        <PhotoViewer photoKeys={photoKeys} initialIndex={zoomedIndex} onClose={closeViewer} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    right: spacing.lg,
    bottom: PANEL_OVERLAP + spacing.md,
    left: spacing.lg,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'none',
  },
  labels: { flex: 1, alignItems: 'flex-start', gap: 6 },
});
