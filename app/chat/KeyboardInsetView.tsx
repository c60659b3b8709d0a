import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Fills the screen down to the keyboard, or to the home indicator while that is higher. */
export function KeyboardInsetView({ children }: PropsWithChildren) {
  const { bottom: bottomInset } = useSafeAreaInsets();
  // The library reports the keyboard's height as a negative offset.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const insetStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(-keyboardOffset.get(), bottomInset),
  }));

  return (
    <Animated.View testID="keyboard-inset" style={[styles.container, insetStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
