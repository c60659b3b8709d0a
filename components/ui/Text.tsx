import { use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MaxFontScaleContext } from '@/components/ui/CompactText';
import { useTheme } from '@/components/ui/useTheme';
import { type ColorToken, COMPACT_FONT_SCALE, fonts, typography } from '@/constants/theme';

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
  const maxFontScale = use(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'title' ? COMPACT_FONT_SCALE : maxFontScale}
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
