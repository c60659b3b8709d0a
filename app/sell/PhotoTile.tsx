import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { ListingPhoto } from '@/components/ListingPhoto';
import { Badge } from '@/components/ui/Badge';
import { CompactText } from '@/components/ui/CompactText';
import { IconButton } from '@/components/ui/IconButton';
import { PressableScale } from '@/components/ui/PressableScale';
import { radii, spacing } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import type { FormPhoto } from '@/lib/listingForm';

export const TILE_SIZE = { width: '23%', minHeight: 98 } as const;

interface PhotoTileProps {
  photo: FormPhoto;
  index: number;
  onSetCover(): void;
  onRemove(): void;
}

export function PhotoTile({ photo, index, onSetCover, onRemove }: PhotoTileProps) {
  const { photoFiles } = useServices();
  const image =
    'key' in photo ? (
      <ListingPhoto photoKey={photo.key} style={styles.photo} />
    ) : (
      <View aria-hidden style={styles.photo}>
        <Image
          alt=""
          source={photoFiles.getPhotoUri(photo.fileName)}
          style={StyleSheet.absoluteFill}
        />
      </View>
    );

  return (
    <View style={TILE_SIZE}>
      {index === 0 ? (
        <View accessible role="img" aria-label="Cover photo" style={styles.photo}>
          {image}
          <CompactText>
            <Badge label="Cover" tone="brand" style={styles.badge} />
          </CompactText>
        </View>
      ) : (
        <PressableScale
          aria-label={`Make photo ${index + 1} the cover`}
          onPress={onSetCover}
          style={styles.photo}
        >
          {image}
        </PressableScale>
      )}
      <IconButton
        variant="photo"
        icon="close"
        size={24}
        label={`Remove photo ${index + 1}`}
        onPress={onRemove}
        style={styles.remove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, overflow: 'hidden', borderRadius: radii.input },
  badge: { position: 'absolute', left: spacing.xs, bottom: spacing.xs, paddingHorizontal: 6 },
  remove: { position: 'absolute', top: -6, right: -6 },
});
