import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/useTheme';
import { durations, radii, shadows, spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';
import { formatBookLists } from '@/lib/listingFormat';

/** The labels lie over the photo, whose height does not grow with the text. */
const MAX_LABEL_FONT_SCALE = 1.3;

const TONE_STYLES = {
  match: { fill: 'brand', content: 'onBrand', icon: 'checkmark-circle', iconColor: 'accent' },
  mismatch: { fill: 'warning', content: 'onWarning', icon: 'warning', iconColor: 'onWarning' },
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
  const { fill, content, icon, iconColor } = TONE_STYLES[tone];
  const textProps = { color: content, maxFontSizeMultiplier: MAX_LABEL_FONT_SCALE };

  return (
    <Animated.View
      accessible
      entering={FadeIn.duration(durations.normal)}
      style={[styles.label, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} size={18} color={iconColor} />
      <View style={styles.texts}>
        <Text {...textProps} variant="label" weight="bold">
          {title}
        </Text>
        {message !== undefined && (
          <Text {...textProps} variant="caption">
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
