import { useThemeColors } from './useTheme';

/** Returns the options of every stack. Screens draw their own headers. */
export function useStackOptions() {
  const colors = useThemeColors();
  return { headerShown: false, contentStyle: { backgroundColor: colors.surface } };
}
