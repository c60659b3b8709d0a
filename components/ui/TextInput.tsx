import { type Ref, use } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  StyleSheet,
} from 'react-native';

import { IsInSheetContext } from '@/components/ui/SheetContexts';
import { useTheme } from '@/components/ui/useTheme';
import { MAX_FONT_SCALE, sizes, spacing, typography } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

function SheetInput(props: TextInputProps) {
  const { SheetTextInput } = useServices();
  return <SheetTextInput {...props} />;
}

/** A themed input without a frame. Inside a `Sheet` it keeps the sheet above the keyboard. */
export function TextInput({ style, ...inputProps }: TextInputProps) {
  const { colors, scheme } = useTheme();
  const Input = use(IsInSheetContext) ? SheetInput : NativeTextInput;

  return (
    <Input
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      {...inputProps}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  // No `lineHeight`: on iOS it shifts the text of a single-line input off centre.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
