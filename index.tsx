import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { createNativeAdapters } from '@/adapters/native';
import { registerBackgroundPushTask } from '@/adapters/nativePushGateway';
import { App } from '@/App';
import { SecureApiGuard } from '@/components/app/SecureApiGuard';
import { handlePushWithoutAccountScope } from '@/store/notifications';

// RootLayout hides the splash screen when the first screen can render.
void preventAutoHideAsync();

const adapters = createNativeAdapters();
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
const links = {
  termsUrl: process.env.EXPO_PUBLIC_TERMS_URL,
  privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL,
  supportUrl: process.env.EXPO_PUBLIC_SUPPORT_URL,
};

adapters.crashReporter.startReporting();
// A push can start the app without rendering it, so the task is defined outside every component.
registerBackgroundPushTask((payload) => handlePushWithoutAccountScope(adapters, payload));

registerRootComponent(() => (
  <SecureApiGuard apiUrl={apiUrl}>
    <App adapters={adapters} apiUrl={apiUrl} links={links} />
  </SecureApiGuard>
));
