import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme, type Theme } from './themes';

/** Returns the theme for the system's color scheme. */
export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}
