import { View } from 'react-native';

import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';

interface TimelineLabelProps {
  text: string;
  isHighlighted?: boolean;
}

/** A centred line between messages: a day, a system message or a loading state. */
export function TimelineLabel({ text, isHighlighted }: TimelineLabelProps) {
  const styles = useStyles();
  return (
    <View style={[styles.label, isHighlighted && styles.highlighted]}>
      <Text
        variant="caption"
        weight="semibold"
        color={isHighlighted ? 'onTint' : 'textMuted'}
        align="center"
      >
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  label: {
    maxWidth: '90%',
    alignSelf: 'center',
    marginVertical: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radii.input,
    backgroundColor: colors.cardBackground,
  },
  highlighted: {
    maxWidth: 260,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tint,
  },
}));
