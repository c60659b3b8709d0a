import { View } from 'react-native';

import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { playHaptic } from '@/components/ui/haptics';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { radii, sizes, spacing } from '@/constants/theme';

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers; `Field` shows a visible label. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange(value: Value): void;
  hasError?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  hasError,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();

  function selectOption(optionValue: Value) {
    playHaptic('selection');
    onChange(optionValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, hasError && styles.invalid]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => selectOption(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="label" color={isSelected ? 'onPrimary' : 'textSecondary'}>
              {option.label}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  segment: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input - 3,
  },
  selected: { backgroundColor: colors.primary },
}));
