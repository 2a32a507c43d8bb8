import { NavigationContext } from 'expo-router/react-navigation';
import { useContext, useEffect, useState } from 'react';

/**
 * True from when the caller's screen loses the focus until it has it again. Unlike `useIsFocused`,
 * it also works outside a screen, and is false for a caller that mounts on an unfocused screen.
 */
export function useIsScreenCovered(): boolean {
  const navigation = useContext(NavigationContext);
  const [isCovered, setIsCovered] = useState(false);
  useEffect(() => navigation?.addListener('blur', () => setIsCovered(true)), [navigation]);
  useEffect(() => navigation?.addListener('focus', () => setIsCovered(false)), [navigation]);
  return isCovered;
}
