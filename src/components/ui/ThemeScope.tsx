import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { THEME_COLORS, type ColorScheme, type ThemeColors } from '@/constants/theme';
import { ColorSchemeContext } from '@/hooks/useTheme';

function createColorVariables(colors: ThemeColors) {
  return vars(
    Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--color-${name}`, value])),
  );
}

const COLOR_VARIABLES = {
  light: createColorVariables(THEME_COLORS.light),
  dark: createColorVariables(THEME_COLORS.dark),
};

interface ThemeScopeProps {
  scheme: ColorScheme;
  children: ReactNode;
}

/** Applies `scheme` to a full-size subtree: the content of a `Modal`, or an always-dark screen. */
export function ThemeScope({ scheme, children }: ThemeScopeProps) {
  return (
    <ColorSchemeContext value={scheme}>
      <View className="flex-1" style={COLOR_VARIABLES[scheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
