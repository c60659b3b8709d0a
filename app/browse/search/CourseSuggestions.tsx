import { View } from 'react-native';

import { ChipRow } from '@/app/browse/filters/ChipRow';
import { Chip } from '@/components/ui/Chip';
import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useCourseSuggestions } from '@/hooks/useCourses';
import { parseCourseCode } from '@/lib/validation/courseCode';

const MIN_PREFIX_LENGTH = 2;

interface CourseSuggestionsProps {
  text: string;
  onSelect(courseCode: string): void;
}

/** A complete code is offered even when unknown: its empty state sets the alert. */
export function CourseSuggestions({ text, onSelect }: CourseSuggestionsProps) {
  const styles = useStyles();
  const knownCodes = useCourseSuggestions(text);
  const typedCode = parseCourseCode(text);
  const codes = typedCode === null ? knownCodes : [typedCode];

  if (codes.length === 0 || text.trim().length < MIN_PREFIX_LENGTH) {
    return null;
  }
  return (
    <View style={styles.strip}>
      <ChipRow label="Matching courses">
        <Text variant="label" color="onTint" style={styles.prompt}>
          Filter by
        </Text>
        {codes.map((code) => (
          <Chip
            key={code}
            icon="school-outline"
            label={code}
            aria-label={`Filter by ${code}`}
            onPress={() => onSelect(code)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { paddingVertical: spacing.xs, backgroundColor: colors.tint },
  prompt: { alignSelf: 'center' },
}));
