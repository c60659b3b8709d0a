import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '@/components/ui/useTheme';
import { type ColorToken, fonts, MAX_FONT_SCALE, typography } from '@/constants/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorToken;
  /** Overrides the weight of `variant`. */
  weight?: keyof typeof fonts;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
    />
  );
}
