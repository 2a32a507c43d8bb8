import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PageArea } from './PageArea';

const BACKGROUND_CLASSES = { surface: 'bg-surface', page: 'bg-page', media: 'bg-media' } as const;

type Edge = 'top' | 'bottom';

export interface ScreenProps {
  children: ReactNode;
  background?: keyof typeof BACKGROUND_CLASSES;
  /** The safe-area edges to pad. A tab screen passes `['top']`: the tab bar pads the bottom. */
  edges?: readonly Edge[];
  testID?: string;
}

export function Screen({
  children,
  background = 'surface',
  edges = ['top', 'bottom'],
  testID,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      testID={testID}
      className={clsx('flex-1', BACKGROUND_CLASSES[background])}
      style={{
        paddingTop: edges.includes('top') ? insets.top : 0,
        paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {background === 'page' ? <PageArea>{children}</PageArea> : children}
    </View>
  );
}
