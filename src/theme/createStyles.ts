import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';

import { darkTheme, lightTheme, type Theme } from './themes';
import { useTheme } from './useTheme';

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Builds the styles once per theme, and returns a hook that selects those of the current theme. */
export function createStyles<Styles extends NamedStyles>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = buildStyles(lightTheme);
  const darkStyles = buildStyles(darkTheme);

  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
