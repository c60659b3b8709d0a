import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/useTheme';
import { type ColorToken, radii, spacing } from '@/constants/theme';

export type BadgeTone = 'tint' | 'warning' | 'brand' | 'danger' | 'accent';

const TONE_COLORS: Record<BadgeTone, { fill: ColorToken; content: ColorToken }> = {
  tint: { fill: 'tint', content: 'onTint' },
  warning: { fill: 'warning', content: 'onWarning' },
  brand: { fill: 'brand', content: 'onBrand' },
  danger: { fill: 'dangerTint', content: 'danger' },
  accent: { fill: 'accent', content: 'onAccent' },
};

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'tint', icon, style }: BadgeProps) {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }, style]}>
      {icon && <Icon name={icon} size={12} color={content} />}
      <Text variant="badge" color={content} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
});
