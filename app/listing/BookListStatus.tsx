import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/useTheme';
import { durations, radii, shadows, spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';
import { formatBookLists } from '@/lib/listingFormat';

const TONE_STYLES = {
  match: { fill: 'photoControl', content: 'brand', icon: 'checkmark-circle' },
  mismatch: { fill: 'warning', content: 'onWarning', icon: 'warning' },
} as const;

/** Says whether the ISBN is on the book lists of the listing's courses, in at most two labels. */
export function BookListStatus({ matches }: { matches: Schemas['BookListMatch'][] }) {
  const getCourseCodes = (isOnList: boolean) =>
    matches.filter((match) => match.isOnList === isOnList).map((match) => match.courseCode);
  const matchingCodes = getCourseCodes(true);
  const otherCodes = getCourseCodes(false);

  return (
    <>
      {matchingCodes.length > 0 && (
        <StatusLabel tone="match" title={`On the ${formatBookLists(matchingCodes)}`} />
      )}
      {otherCodes.length > 0 && (
        <StatusLabel
          tone="mismatch"
          title="Check the edition"
          message={`Not on the ${formatBookLists(otherCodes)}`}
        />
      )}
    </>
  );
}

interface StatusLabelProps {
  tone: keyof typeof TONE_STYLES;
  title: string;
  message?: string;
}

function StatusLabel({ tone, title, message }: StatusLabelProps) {
  const { colors } = useTheme();
  const { fill, content, icon } = TONE_STYLES[tone];

  return (
    <Animated.View
      accessible
      entering={FadeIn.duration(durations.normal)}
      style={[styles.label, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} size={18} color={content} />
      <View style={styles.texts}>
        <Text color={content} variant="label" weight="bold">
          {title}
        </Text>
        {message !== undefined && (
          <Text color={content} variant="caption">
            {message}
          </Text>
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 10,
    paddingRight: spacing.md,
    paddingVertical: 7,
    borderRadius: radii.input,
    boxShadow: shadows.floating,
  },
  texts: { flexShrink: 1 },
});
