import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `isEnabled`, Android's back button calls `onBack` and leaves the focused screen open. */
export function useBackButton(isEnabled: boolean, onBack: () => void): void {
  // `useIsFocused` would re-render the caller's screen each time another one covers it.
  const navigation = useNavigation();
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (!navigation.isFocused()) return false;
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, navigation]);
}
