import { StyleSheet } from 'react-native';

import { useTheme } from '@/components/ui/useTheme';
import { type Theme, themes } from '@/constants/theme';

/** Builds one style sheet per colour scheme and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(createStyles(themes.light)),
    dark: StyleSheet.create(createStyles(themes.dark)),
  };

  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
