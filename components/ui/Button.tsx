import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/useTheme';
import { type ColorToken, radii, sizes, spacing } from '@/constants/theme';

type ButtonVariant = 'primary' | 'outline' | 'ghost' | 'danger' | 'danger-ghost';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { content: ColorToken; fill?: ColorToken; border?: ColorToken }
> = {
  primary: { content: 'onPrimary', fill: 'primary' },
  outline: { content: 'primary', border: 'primary' },
  ghost: { content: 'primary' },
  danger: { content: 'onDanger', fill: 'danger' },
  'danger-ghost': { content: 'danger' },
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { content, fill, border } = VARIANT_COLORS[variant];
  const isSmall = size === 'small';

  return (
    <PressableScale
      aria-label={ariaLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isSmall && styles.small,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        !fill && !border && styles.ghost,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isLoading && <Icon name={icon} size={isSmall ? 17 : 20} color={content} />}
      <Text
        variant={isSmall ? 'bodySmall' : 'button'}
        weight="bold"
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, borderRadius: radii.input },
  ghost: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
