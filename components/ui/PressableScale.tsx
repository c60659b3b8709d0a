import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durations } from '@/constants/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.8;
const DISABLED_OPACITY = 0.45;

interface PressableScaleProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control. A press dims it, and also shrinks it unless Reduce Motion is on. */
export function PressableScale({ style, ...pressableProps }: PressableScaleProps) {
  const pressProgress = useSharedValue(0);
  const pressedScale = useReducedMotion() ? 1 : PRESSED_SCALE;
  const isDimmed = pressableProps.disabled && !pressableProps['aria-busy'];
  const restingOpacity = isDimmed ? DISABLED_OPACITY : 1;

  const pressStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity * (1 - pressProgress.get() * (1 - PRESSED_OPACITY)),
    transform: [{ scale: 1 - pressProgress.get() * (1 - pressedScale) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: durations.fast / 2 }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: durations.fast }))}
      style={[style, pressStyle]}
    />
  );
}
