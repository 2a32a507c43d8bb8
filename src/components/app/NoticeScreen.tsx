import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ComponentProps } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

/** A whole-screen message. It can be the first screen, so it hides the splash screen. */
export function NoticeScreen(props: ComponentProps<typeof EmptyState>) {
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <Screen>
      <ScrollView contentContainerClassName="grow">
        <EmptyState {...props} />
      </ScrollView>
    </Screen>
  );
}
