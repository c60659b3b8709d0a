import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '@/components/ui/useTheme';

interface SheetBackdropProps extends BottomSheetBackdropProps {
  onPress(): void;
}

/** Unlike the library's backdrop, it leaves closing to the owner of the sheet. */
export function SheetBackdrop({ animatedIndex, onPress }: SheetBackdropProps) {
  const { colors } = useTheme();
  // `animatedIndex` runs from -1 (closed) to 0 (open).
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }));

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, fadeStyle]}
    >
      <Pressable
        role="button"
        aria-label="Close"
        onPress={() => onPress()}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
