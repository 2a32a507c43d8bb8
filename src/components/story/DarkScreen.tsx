import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ThemeScope } from '@/components/ui/ThemeScope';

/** A screen that is black in both themes. */
export function DarkScreen({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return (
    <ThemeScope scheme="dark">
      {isFocused && <StatusBar style="light" />}
      <Screen background="media">{children}</Screen>
    </ThemeScope>
  );
}
