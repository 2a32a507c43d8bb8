import { act, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import type { Adapters } from '@/adapters';
import { AppProviders } from '@/components/app/AppProviders';
import { deviceStorage } from '@/sync/storage';

import { createTestAdapters, FakeSessionStorage } from './adapters';
import { API_URL, type TestUser } from './factories';

/** Nothing listens on this port, so every request fails as it does without a network. */
export const UNREACHABLE_API_URL = 'http://127.0.0.1:1';

interface RenderAppOptions {
  /** Omit to start signed out. */
  user?: TestUser;
  path?: string;
  adapters?: Partial<Adapters>;
  apiUrl?: string;
}

/** Renders the whole app, with its real routes, against the test server. */
export async function renderApp({ user, path = '/', apiUrl, ...options }: RenderAppOptions = {}) {
  await deviceStorage.writeValue('installed', true);
  const session = user ? { accessToken: user.token, userId: user.id } : null;
  const adapters = createTestAdapters({
    sessionStorage: new FakeSessionStorage(session),
    ...options.adapters,
  });
  const view = render(
    <AppProviders adapters={adapters} apiUrl={apiUrl ?? API_URL}>
      <ExpoRoot context={getMockContext('./src/app')} location={path} />
    </AppProviders>,
  );
  await act(async () => {});
  // Responses and events of the real server arrive at any time, outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  return { ...view, adapters };
}
