import { vars } from 'nativewind';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useThemeColors } from '@/hooks/useTheme';

/**
 * Fills its parent with the `page` colour. The light `accentTint` is as bright as `page`, so tinted
 * descendants take `accentTintOnPage`.
 */
export function PageArea({ children }: { children: ReactNode }) {
  const { accentTintOnPage } = useThemeColors();
  const colorVariables = useMemo(
    () => vars({ '--color-accentTint': accentTintOnPage }),
    [accentTintOnPage],
  );
  return (
    <View className="flex-1 bg-page" style={colorVariables}>
      {children}
    </View>
  );
}
