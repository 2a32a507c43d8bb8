import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { createNativeAdapters } from '@/adapters/native';
import { App } from '@/App';

// RootLayout hides the splash screen when the first screen can render.
void preventAutoHideAsync();

const adapters = createNativeAdapters();

registerRootComponent(() => (
  <App adapters={adapters} apiUrl={process.env.EXPO_PUBLIC_API_URL ?? ''} />
));
