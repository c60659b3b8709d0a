import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { radii, sizes } from '@/constants/theme';

interface InputFrameProps extends ViewProps {
  isFocused?: boolean;
  hasError?: boolean;
}

/** The bordered box of a text field, also for controls that look like one. */
export function InputFrame({ isFocused, hasError, style, ...viewProps }: InputFrameProps) {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, backgroundColor: colors.cardBackground },
  invalid: { borderColor: colors.danger },
}));
