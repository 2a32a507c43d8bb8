import { createContext, useContext } from 'react';

import { THEME_COLORS, type ColorScheme, type ThemeColors } from '@/constants/theme';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useThemeScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

/** Returns colour values for props and styles that cannot take a class. */
export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useThemeScheme()];
}
