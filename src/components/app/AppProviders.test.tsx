import { render, waitFor } from '@testing-library/react-native';

import { createTestAdapters, FakeSessionStorage } from '@test/adapters';
import { API_URL, createUser } from '@test/factories';
import { FakePushDevice } from '@test/fakeNotifications';

import { deviceStorage } from '@/sync/storage';

import { AppProviders } from './AppProviders';

test('an account scope that opens after the app has unmounted is closed', async () => {
  const user = await createUser();
  await deviceStorage.writeValue('installed', true);
  const unsubscribeFromPushes = jest.fn();
  const adapters = createTestAdapters({
    sessionStorage: new FakeSessionStorage({ accessToken: user.token, userId: user.id }),
    createPushGateway: (saveToken) => ({
      ...new FakePushDevice().createGateway(saveToken),
      onReceive: () => unsubscribeFromPushes,
    }),
  });

  render(<AppProviders adapters={adapters} apiUrl={API_URL} />).unmount();

  await waitFor(() => expect(unsubscribeFromPushes).toHaveBeenCalled());
});
