import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme as nativeAppearance } from 'nativewind';
import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { Appearance } from 'react-native';

import { THEME_COLORS, type ColorScheme, type ThemePreference } from '@/constants/theme';

import { ThemeScope } from './ThemeScope';

function subscribeToAppearance(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

function getSystemScheme(): ColorScheme {
  return Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
}

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemScheme = useSyncExternalStore(subscribeToAppearance, getSystemScheme);
  const scheme = preference === 'system' ? systemScheme : preference;

  // Keyboards, pickers and other system views follow the native appearance.
  useEffect(() => {
    nativeAppearance.set(preference);
  }, [preference]);

  useEffect(() => {
    void setBackgroundColorAsync(THEME_COLORS[scheme].surface);
  }, [scheme]);

  return (
    <ThemeScope scheme={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeScope>
  );
}
