import { type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';

import { useTheme } from '@/components/ui/useTheme';
import { radii } from '@/constants/theme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** One placeholder block. `SkeletonGroup` animates and labels a set of them. */
export function Skeleton({ width, height, radius = radii.badge, style }: SkeletonProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.skeleton }, style]}
    />
  );
}
