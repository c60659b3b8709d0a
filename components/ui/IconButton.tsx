import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { useTheme } from '@/components/ui/useTheme';
import { type ColorToken, radii, sizes } from '@/constants/theme';

type IconButtonVariant = 'surface' | 'header' | 'photo' | 'outline' | 'primary' | 'plain';

interface VariantStyle {
  content: ColorToken;
  fill?: ColorToken;
  border?: ColorToken;
  isRound?: boolean;
}

const VARIANT_STYLES: Record<IconButtonVariant, VariantStyle> = {
  surface: { content: 'onTint', fill: 'surface' },
  header: { content: 'onHeader', fill: 'headerControl' },
  photo: { content: 'onPhotoControl', fill: 'photoControl', isRound: true },
  outline: { content: 'primary', border: 'primary' },
  primary: { content: 'onPrimary', fill: 'primary', isRound: true },
  plain: { content: 'textMuted' },
};

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  variant?: IconButtonVariant;
  /** Overrides the icon colour of `variant`. */
  color?: ColorToken;
  /** Visible size in points; the touch target is never below `sizes.touchTarget`. */
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color,
  size = sizes.touchTarget,
  isDisabled,
  style,
}: IconButtonProps) {
  const { colors } = useTheme();
  const { content, fill, border, isRound } = VARIANT_STYLES[variant];

  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.shape,
          { width: size, height: size, borderRadius: isRound ? radii.pill : radii.button },
          fill && { backgroundColor: colors[fill] },
          border && { borderWidth: 1, borderColor: colors[border] },
        ]}
      >
        <Icon name={icon} size={Math.min(22, Math.round(size * 0.6))} color={color ?? content} />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  shape: { alignItems: 'center', justifyContent: 'center' },
});
