import { clsx } from 'clsx';
import { vars } from 'nativewind';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useThemeColors } from '@/hooks/useTheme';

interface PageAreaProps {
  children: ReactNode;
  className?: string;
}

/**
 * Holds content on the `page` colour. The light `accentTint` is as bright as `page`, so tinted
 * descendants take `accentTintOnPage`.
 */
export function PageArea({ children, className }: PageAreaProps) {
  const { accentTintOnPage } = useThemeColors();
  const colorVariables = useMemo(
    () => vars({ '--color-accentTint': accentTintOnPage }),
    [accentTintOnPage],
  );
  return (
    <View className={clsx('flex-1', className)} style={colorVariables}>
      {children}
    </View>
  );
}
