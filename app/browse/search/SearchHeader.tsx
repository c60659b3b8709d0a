import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { BarcodeScannerModal } from '@/components/BarcodeScannerModal';
import { BrandHeader } from '@/components/ui/BrandHeader';
import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { InlineAction } from '@/components/ui/InlineAction';
import { Logo } from '@/components/ui/Logo';
import { TextInput } from '@/components/ui/TextInput';
import { radii, spacing } from '@/constants/theme';

/** The window width, divided by the font scale, below which the long placeholder is clipped. */
const MIN_LONG_PLACEHOLDER_WIDTH = 375;

interface SearchHeaderProps {
  text: string;
  isSearching: boolean;
  onFocus(): void;
  onChangeText(text: string): void;
  onSubmit(): void;
  onClear(): void;
  onCancel(): void;
  onIsbn(isbn: string): void;
}

export function SearchHeader({
  text,
  isSearching,
  onFocus,
  onChangeText,
  onSubmit,
  onClear,
  onCancel,
  onIsbn,
}: SearchHeaderProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const [isScannerOpen, setIsScannerOpen] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_LONG_PLACEHOLDER_WIDTH;

  return (
    <BrandHeader style={styles.header}>
      <View style={styles.row}>
        <Logo />
        <IconButton
          variant="header"
          icon="heart-outline"
          label="Saved books"
          onPress={() => navigation.navigate('SavedBooks')}
        />
      </View>
      <View style={styles.row}>
        <View style={styles.field}>
          <Icon name="search" color="textMuted" />
          <TextInput
            role="searchbox"
            aria-label="Search books"
            placeholder={isNarrow ? 'Search' : 'Title, author, ISBN or course'}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            value={text}
            onFocus={onFocus}
            onChangeText={onChangeText}
            onSubmitEditing={onSubmit}
            style={styles.input}
          />
          {text === '' ? (
            <IconButton
              variant="plain"
              color="primary"
              icon="barcode-outline"
              label="Scan a barcode"
              onPress={() => setIsScannerOpen(true)}
            />
          ) : (
            <IconButton
              variant="plain"
              icon="close-circle"
              label="Clear search"
              onPress={onClear}
            />
          )}
        </View>
        {isSearching && (
          <InlineAction
            label="Cancel"
            aria-label="Cancel search"
            color="onHeader"
            onPress={onCancel}
          />
        )}
      </View>
      <BarcodeScannerModal
        isOpen={isScannerOpen}
        onClose={() => setIsScannerOpen(false)}
        onIsbn={onIsbn}
      />
    </BrandHeader>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  field: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: 2,
    borderRadius: radii.button,
    backgroundColor: colors.headerInput,
  },
  input: { marginLeft: spacing.sm },
}));
