import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';

import { DiscardSheet } from './DiscardSheet';

interface DiscardGuardProps {
  hasChanges: boolean;
  title: string;
}

/** Asks before its screen is closed, by any button or gesture, while `hasChanges` is true. */
export function DiscardGuard({ hasChanges, title }: DiscardGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <DiscardSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      onDiscard={() => blockedAction && navigation.dispatch(blockedAction)}
      title={title}
    />
  );
}
