import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/useTheme';

interface LogoProps {
  /** Height of the mark in points. */
  size?: number;
  hasWordmark?: boolean;
}

/** Drawn for a dark green background. */
export function Logo({ size = 32, hasWordmark = true }: LogoProps) {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label="Dogear" style={[styles.logo, { gap: size / 4 }]}>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path
          d="M14 4h15l13 13v21a6 6 0 0 1-6 6H14a6 6 0 0 1-6-6V10a6 6 0 0 1 6-6z"
          fill={colors.onBrand}
        />
        <Path d="M29 4l13 13h-9a4 4 0 0 1-4-4z" fill={colors.accent} />
        <Path
          d="M16 27h18M16 35h11"
          stroke={colors.brand}
          strokeWidth={3.5}
          strokeLinecap="round"
        />
      </Svg>
      {hasWordmark && (
        <Text
          allowFontScaling={false}
          variant="title"
          color="onHeader"
          style={{ fontSize: size * 0.76, lineHeight: size }}
        >
          Dogear
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ logo: { flexDirection: 'row', alignItems: 'center' } });
