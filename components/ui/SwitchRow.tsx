import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { playHaptic } from '@/components/ui/haptics';
import { ListRowContent, type ListRowContentProps } from '@/components/ui/ListRowContent';
import { durations, radii } from '@/constants/theme';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<ListRowContentProps, 'label' | 'description' | 'icon'> {
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

/** The whole row is the switch, so it is one touch target and one stop for a screen reader. */
export function SwitchRow({ value, onChange, isDisabled, ...content }: SwitchRowProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durations.fast }) }],
  }));

  function toggleValue() {
    playHaptic('selection');
    onChange(!value);
  }

  return (
    <Pressable
      role="switch"
      aria-label={content.label}
      aria-checked={value}
      accessibilityHint={content.description}
      disabled={isDisabled}
      onPress={toggleValue}
      style={({ pressed }) => (pressed || isDisabled) && styles.dimmed}
    >
      <ListRowContent
        {...content}
        trailing={
          <View style={[styles.track, value && styles.checkedTrack]}>
            <Animated.View style={[styles.thumb, value && styles.checkedThumb, thumbStyle]} />
          </View>
        }
      />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dimmed: { opacity: 0.6 },
  track: {
    padding: 2,
    paddingRight: 2 + THUMB_TRAVEL,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.textMuted,
    backgroundColor: colors.surface,
  },
  checkedTrack: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.textMuted,
  },
  checkedThumb: { backgroundColor: colors.onPrimary },
}));
