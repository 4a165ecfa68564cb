import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkPalette, lightPalette, type Palette } from './palettes';

export interface AppTheme {
  isDark: boolean;
  colors: Palette;
  /** Values for the `boxShadow` style. */
  shadows: { soft: string; floating: string; offset: string };
}

function createTheme(colors: Palette, isDark: boolean): AppTheme {
  return {
    isDark,
    colors,
    shadows: {
      soft: `0 4px 12px ${colors.shadow}`,
      floating: `0 8px 28px ${colors.shadow}, 0 2px 6px ${colors.shadow}`,
      offset: `3px 3px 0 ${colors.outline}`,
    },
  };
}

export const lightTheme = createTheme(lightPalette, false);
export const darkTheme = createTheme(darkPalette, true);

export const AppThemeContext = createContext(lightTheme);

export function useAppTheme(): AppTheme {
  return useContext(AppThemeContext);
}

/** Builds a style sheet once per theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: AppTheme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles(): Styles {
    return useAppTheme().isDark ? darkStyles : lightStyles;
  };
}
