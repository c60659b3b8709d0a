import { useState } from 'react';

import { TILE_SIZE } from '@/app/sell/PhotoTile';
import { PermissionSheet } from '@/components/PermissionSheet';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { CompactText } from '@/components/ui/CompactText';
import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { useErrorToast } from '@/hooks/useErrorToast';
import type { PhotoSource } from '@/services/device/types';

const PERMISSION_MESSAGES: Record<PhotoSource, string> = {
  camera: 'Buyers want to see the book. Turn on camera access in Settings.',
  library: 'Buyers want to see the book. Turn on photo access in Settings.',
};

interface AddPhotoTileProps {
  maxCount: number;
  hasError: boolean;
  /** Tells the seller that a visit to Settings loses nothing. */
  isDraft: boolean;
  onPick(uris: string[]): void;
}

export function AddPhotoTile({ maxCount, hasError, isDraft, onPick }: AddPhotoTileProps) {
  const styles = useStyles();
  const { photoPicker } = useServices();
  const showError = useErrorToast();
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
  const color = hasError ? 'danger' : 'primary';

  function pickPhotos(source: PhotoSource) {
    photoPicker.pickPhotos(source, maxCount).then((result) => {
      if (result.status === 'denied') {
        setDeniedSource(source);
      } else if (result.status === 'picked') {
        onPick(result.uris);
      }
    }, showError);
  }

  return (
    <>
      <PressableScale
        aria-label="Add photo"
        onPress={() => setIsChoosingSource(true)}
        style={[styles.tile, hasError && styles.invalid]}
      >
        <Icon name="camera-outline" size={24} color={color} />
        <CompactText>
          <Text variant="caption" weight="semibold" color={color} align="center">
            Add photo
          </Text>
        </CompactText>
      </PressableScale>
      <ActionSheet
        isOpen={isChoosingSource}
        title="Add a photo"
        onClose={() => setIsChoosingSource(false)}
        actions={[
          { icon: 'camera-outline', label: 'Take a photo', onPress: () => pickPhotos('camera') },
          {
            icon: 'images-outline',
            label: 'Choose from library',
            onPress: () => pickPhotos('library'),
          },
        ]}
      />
      {deniedSource !== null && (
        <PermissionSheet
          source={deniedSource}
          message={`${PERMISSION_MESSAGES[deniedSource]}${isDraft ? ' Your draft is saved.' : ''}`}
          onClose={() => setDeniedSource(null)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    minWidth: TILE_SIZE.width,
    minHeight: TILE_SIZE.minHeight,
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
  },
  invalid: { borderColor: colors.danger },
}));
