import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import {
  THEME_COLORS,
  type Colors,
  type ColorScheme,
} from '../../constants/colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): { colorScheme: ColorScheme; colors: Colors } {
  const colorScheme = useContext(ColorSchemeContext);
  return { colorScheme, colors: THEME_COLORS[colorScheme] };
}

/** Builds the styles of both themes once, and returns a hook that selects between them. */
export function createStylesHook<
  const Styles extends Record<string, ViewStyle | TextStyle>,
>(createStyles: (colors: Colors) => Styles): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(THEME_COLORS.light)),
    dark: StyleSheet.create(createStyles(THEME_COLORS.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useContext(ColorSchemeContext)];
  };
}
