import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { InlineAction } from '@/components/ui/InlineAction';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

interface RecentSearchesProps {
  searches: string[];
  onSelect(query: string): void;
  onClear(): void;
}

/** Covers the results, which keep their scroll position. */
export function RecentSearches({ searches, onSelect, onClear }: RecentSearchesProps) {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.panel]}>
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.headingRow}>
          <Text role="heading" variant="heading" style={styles.heading}>
            Recent searches
          </Text>
          <InlineAction label="Clear" aria-label="Clear recent searches" onPress={onClear} />
        </View>
        {searches.map((query) => (
          <ListRow key={query} icon="time-outline" label={query} onPress={() => onSelect(query)} />
        ))}
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { backgroundColor: colors.background },
  content: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  headingRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  heading: { flex: 1 },
}));
