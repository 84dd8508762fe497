import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type Palette, type Theme, THEMES } from '../assets/theme';
import { memoizeWeakly } from '../survey/memoize';

export const ThemeContext = createContext<Theme>(THEMES.dark);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that yields `buildStyles` for the current theme, built once for each theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const getStyles = memoizeWeakly((theme: Theme) => StyleSheet.create(buildStyles(theme.colors)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
