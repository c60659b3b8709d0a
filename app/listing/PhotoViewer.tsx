import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Gallery, { type RenderItemInfo } from 'react-native-awesome-gallery';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenModal } from '@/components/ui/ScreenModal';
import { spacing } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { getPhotoUrl, getThumbnailUrl } from '@/lib/api/photoUrls';

interface PhotoViewerProps {
  photoKeys: string[];
  initialIndex: number;
  /** Receives the index of the photo that was showing. */
  onClose(index: number): void;
}

export function PhotoViewer({ photoKeys, initialIndex, onClose }: PhotoViewerProps) {
  const { apiUrl } = useServices().config;
  const insets = useSafeAreaInsets();
  const [visibleIndex, setVisibleIndex] = useState(initialIndex);
  const closeViewer = () => onClose(visibleIndex);

  function renderPhoto({ item, index, setImageDimensions }: RenderItemInfo<string>) {
    return (
      <Image
        accessible
        accessibilityLabel={`Photo ${index + 1} of ${photoKeys.length}`}
        source={getPhotoUrl(apiUrl, item)}
        placeholder={getThumbnailUrl(apiUrl, item)}
        contentFit="contain"
        placeholderContentFit="contain"
        // By default the photo is decoded at the view's size, which blurs it when zoomed.
        allowDownscaling={false}
        onLoad={({ source }) => setImageDimensions(source)}
        style={StyleSheet.absoluteFill}
      />
    );
  }

  return (
    <ScreenModal transparent animationType="fade" label="Photos" onClose={closeViewer}>
      <StatusBar style="light" />
      <View onAccessibilityEscape={closeViewer} style={styles.viewer}>
        <Gallery
          data={photoKeys}
          initialIndex={initialIndex}
          renderItem={renderPhoto}
          onIndexChange={setVisibleIndex}
          onSwipeToClose={closeViewer}
        />
        <View style={[styles.controls, { top: insets.top + spacing.sm }]}>
          <IconButton variant="photo" icon="close" label="Close photos" onPress={closeViewer} />
          {photoKeys.length > 1 && (
            <Badge tone="brand" label={`${visibleIndex + 1} / ${photoKeys.length}`} />
          )}
        </View>
      </View>
    </ScreenModal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden' },
  controls: {
    position: 'absolute',
    right: spacing.lg,
    left: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
