import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { HEADER_HEIGHT } from '@/app/listing/ListingHeader';
import { useTheme } from '@/components/ui/useTheme';

/** Keeps the light status bar and the floating controls legible over a bright photo. */
export function StatusBarScrim() {
  const { colors } = useTheme();
  const gradientId = useId();
  const height = useSafeAreaInsets().top + HEADER_HEIGHT;

  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.photoBackdrop} stopOpacity={0.6} />
            <Stop offset="1" stopColor={colors.photoBackdrop} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'none' },
});
