import AsyncStorage from '@react-native-async-storage/async-storage';
import { MutationObserver } from '@tanstack/react-query';
import { fetchAllBodies } from '@test/chat/conversations';
import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { deviceStorage, PrefixedStorage } from '@/sync/storage';
import { createTestAdapters, FakeSessionStorage } from '@test/adapters';
import { API_URL, createDirectConversation, createUser } from '@test/factories';
import { UNREACHABLE_API_URL } from '@test/renderApp';

import { createSessionStore } from './session';
import { showToast, useToastStore } from './toast';

const stores = [];

afterEach(() => Promise.all(stores.splice(0).map(stopApp)));

async function startApp(adapters, apiUrl = API_URL) {
  const store = createSessionStore(adapters, apiUrl);
  stores.push(store);
  await store.getState().restoreSession();
  return store;
}

async function stopApp(store) {
  await store.getState().scope?.close('unmount');
  store.setState({ scope: null });
}

async function createSignedInDevice(user) {
  await deviceStorage.writeValue('installed', true);
  const sessionStorage = new FakeSessionStorage({ accessToken: user.token, userId: user.id });
  return createTestAdapters({ sessionStorage });
}

async function signIn(store, { api, email, password }) {
  await store.getState().signIn((await api.post('/auth/login', { email, password })).data);
}

async function getAccountStatus(user) {
  return (await user.api.get('/account', { validateStatus: null })).status;
}

/** Returns an offline app whose user has one unsent message. */
async function startWithUnsentMessage() {
  const [user, peer] = await Promise.all([createUser(), createUser()]);
  const conversationId = await createDirectConversation(user, peer);
  const adapters = await createSignedInDevice(user);
  const store = await startApp(adapters, UNREACHABLE_API_URL);
  const { outbox } = store.getState().scope.chats;
  await outbox.enqueueMessage(conversationId, { kind: 'text', body: 'Unsent' });
  return { user, peer, conversationId, adapters, store };
}

test('a reinstalled app starts signed out although the keychain has a session', async () => {
  const user = await createUser();
  const adapters = await createSignedInDevice(user);
  await AsyncStorage.clear();

  const store = await startApp(adapters);

  expect(store.getState().scope).toBeNull();
  await waitFor(async () => expect(await getAccountStatus(user)).toBe(401));
});

test('nothing of an account that signed out offline reaches the next account', async () => {
  const { user, peer, conversationId, adapters, store } = await startWithUnsentMessage();
  await store.getState().signOut();

  const onlineStore = await startApp(adapters);
  await signIn(onlineStore, await createUser());

  await waitFor(() => expect(adapters.sessionStorage.signedOutTokens).toEqual([]));
  expect(await getAccountStatus(user)).toBe(401);
  expect((await AsyncStorage.getAllKeys()).join()).not.toContain(user.id);
  expect(await fetchAllBodies(peer, conversationId)).toEqual([]);
});

test('the outbox survives a 401 and is sent when the same user signs in', async () => {
  const { user, peer, conversationId, adapters, store } = await startWithUnsentMessage();
  await stopApp(store);
  await user.api.post('/auth/logout');
  const onlineStore = await startApp(adapters);
  await waitFor(() => expect(onlineStore.getState().signOutReason).toBe('unauthorized'));

  await signIn(onlineStore, user);

  await waitFor(async () => expect(await fetchAllBodies(peer, conversationId)).toEqual(['Unsent']));
});

test('the first connection stores a renewed token', async () => {
  const adapters = await createSignedInDevice(await createUser());
  const writeSession = jest.spyOn(adapters.sessionStorage, 'writeSession');

  const store = await startApp(adapters);

  await waitFor(() => expect(writeSession).toHaveBeenCalled());
  expect(adapters.sessionStorage.session.accessToken).toBe(store.getState().scope.getAccessToken());
});

test('an app that comes to the foreground during its start knows so', async () => {
  const adapters = await createSignedInDevice(await createUser());
  AppState.currentState = 'background';
  jest.mocked(AsyncStorage.getAllKeys).mockImplementationOnce(async () => {
    AppState.currentState = 'active';
    return [];
  });

  const store = await startApp(adapters);

  expect(store.getState().scope.connection.getState().isForeground).toBe(true);
});

test('a refused deletion keeps the user signed in', async () => {
  const store = await startApp(await createSignedInDevice(await createUser()));

  const deletion = store.getState().deleteAccount({ password: 'not the password' });

  await expect(deletion).rejects.toMatchObject({ code: 'wrong_password' });
  expect(store.getState().scope).not.toBeNull();
});

test('crash reports carry the user id only while signed in', async () => {
  const user = await createUser();
  const adapters = await createSignedInDevice(user);
  const store = await startApp(adapters);
  expect(adapters.crashReporter.setUserId).toHaveBeenLastCalledWith(user.id);

  await store.getState().signOut();

  expect(adapters.crashReporter.setUserId).toHaveBeenLastCalledWith(null);
  await waitFor(() => expect(adapters.sessionStorage.signedOutTokens).toEqual([]));
});

test.each(['dataSaving', 'USER.data.stickers', 'USER.data.voiceDrafts'])(
  'the account opens although the stored value %s is corrupt',
  async (key) => {
    const user = await createUser();
    const adapters = await createSignedInDevice(user);
    await AsyncStorage.setItem(`kinloop.${key.replace('USER', user.id)}`, '{"truncated');

    const store = await startApp(adapters);

    expect(store.getState().scope?.userId).toBe(user.id);
  },
);

test('a start that cannot read the storage says so', async () => {
  const adapters = await createSignedInDevice(await createUser());
  jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('disk I/O error'));

  const store = await startApp(adapters);

  expect(store.getState()).toMatchObject({ scope: null, signOutReason: 'storageFailure' });
});

test('a start that cannot read an unsent message does not continue without it', async () => {
  const { adapters, store } = await startWithUnsentMessage();
  await stopApp(store);
  const readValue = PrefixedStorage.prototype.readValue;
  const spy = jest.spyOn(PrefixedStorage.prototype, 'readValue').mockImplementation(function (key) {
    return key.startsWith('outbox.')
      ? Promise.reject(new Error('I/O error'))
      : readValue.call(this, key);
  });

  const failedStore = await startApp(adapters).finally(() => spy.mockRestore());

  expect(failedStore.getState().signOutReason).toBe('storageFailure');
});

test('the start after a failed one sends the outbox', async () => {
  const { peer, conversationId, adapters, store } = await startWithUnsentMessage();
  await stopApp(store);
  jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('disk I/O error'));
  await startApp(adapters);

  await startApp(adapters);

  await waitFor(async () => expect(await fetchAllBodies(peer, conversationId)).toEqual(['Unsent']));
});

test('signing out hides the toast of the account', async () => {
  const store = await startApp(await createSignedInDevice(await createUser()));
  showToast('Reply sent to Maya');

  await store.getState().signOut();

  expect(useToastStore.getState().toast).toBeNull();
});

test('a change that is refused with a 401 shows no error toast', async () => {
  const user = await createUser();
  const { http, queryClient } = (await startApp(await createSignedInDevice(user))).getState().scope;
  await user.api.post('/auth/logout');
  const change = new MutationObserver(queryClient, { mutationFn: () => http.patch('/account') });

  await expect(change.mutate()).rejects.toMatchObject({ status: 401 });

  expect(useToastStore.getState().toast).toBeNull();
});
