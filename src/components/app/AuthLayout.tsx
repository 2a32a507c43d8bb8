import { Stack } from 'expo-router';

import { useStackOptions } from '@/hooks/useStackOptions';

export function AuthLayout() {
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Screen name="welcome" />
    </Stack>
  );
}
