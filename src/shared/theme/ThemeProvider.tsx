import { createContext, type PropsWithChildren, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { usePreferencesStore } from '../preferences';
import { type Theme, themes } from './colors';

const ThemeContext = createContext(themes.light);

export function ThemeProvider({ children }: PropsWithChildren) {
  const preference = usePreferencesStore((state) => state.theme);
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[preference === 'system' ? systemThemeName : preference];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for a themed style sheet. Each theme's sheet is created once, on first use. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (theme: Theme) => Styles,
) {
  const styleSheets: Partial<Record<Theme['name'], Styles>> = {};

  function getStyleSheet(theme: Theme): Styles {
    return (styleSheets[theme.name] ??= StyleSheet.create(getStyles(theme)));
  }

  return function useStyles(): Styles {
    return getStyleSheet(useTheme());
  };
}
