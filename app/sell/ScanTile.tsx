import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { BarcodeScannerModal } from '@/components/BarcodeScannerModal';
import { CompactText } from '@/components/ui/CompactText';
import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { radii, sizes, spacing } from '@/constants/theme';

interface ScanTileProps {
  /** Takes a row of its own, for when the photos fill theirs. */
  isFullWidth?: boolean;
  onIsbn(isbn: string): void;
}

export function ScanTile({ isFullWidth, onIsbn }: ScanTileProps) {
  const styles = useStyles();
  const [isScanning, setIsScanning] = useState(false);
  const align = isFullWidth ? 'left' : 'center';

  function openScanner() {
    Keyboard.dismiss();
    setIsScanning(true);
  }

  return (
    <>
      <PressableScale
        aria-label="Scan barcode"
        accessibilityHint="Fills in the details"
        onPress={openScanner}
        style={[styles.tile, isFullWidth && styles.fullWidth]}
      >
        <Icon name="barcode-outline" size={26} color="onTint" />
        <CompactText>
          <View style={styles.texts}>
            <Text variant="label" weight="bold" color="onTint" align={align}>
              Scan barcode
            </Text>
            <Text variant="caption" color="onTint" align={align}>
              Fills in the details
            </Text>
          </View>
        </CompactText>
      </PressableScale>
      <BarcodeScannerModal
        isOpen={isScanning}
        onClose={() => setIsScanning(false)}
        onIsbn={onIsbn}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: '48.6%',
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    rowGap: spacing.xs,
    columnGap: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.tint,
  },
  fullWidth: { width: '100%', flexDirection: 'row' },
  texts: { flexShrink: 1 },
}));
