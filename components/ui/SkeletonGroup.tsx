import { type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_OPACITY = 0.6;
const PULSE_DURATION_MS = 800;

interface SkeletonGroupProps {
  /** Read by screen readers, such as "Loading books". */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function SkeletonGroup({ label, style, children }: SkeletonGroupProps) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    // Reanimated does not start the repetition when Reduce Motion is on.
    opacity.set(withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={[style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}
