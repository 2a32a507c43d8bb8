import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { deviceStorage } from '@/sync/storage';
import { createTestAdapters, FakeSessionStorage } from '@test/adapters';
import { API_URL, createDirectConversation, createUser } from '@test/factories';
import { UNREACHABLE_API_URL } from '@test/renderApp';

import { createSessionStore } from './session';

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

async function listBodies(user, conversationId) {
  const { data } = await user.api.get(`/conversations/${conversationId}/messages`);
  return data.items.map((message) => message.body);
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
  expect(await listBodies(peer, conversationId)).toEqual([]);
});

test('the outbox survives a 401 and is sent when the same user signs in', async () => {
  const { user, peer, conversationId, adapters, store } = await startWithUnsentMessage();
  await stopApp(store);
  await user.api.post('/auth/logout');
  const onlineStore = await startApp(adapters);
  await waitFor(() => expect(onlineStore.getState().signOutReason).toBe('unauthorized'));

  await signIn(onlineStore, user);

  await waitFor(async () => expect(await listBodies(peer, conversationId)).toEqual(['Unsent']));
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
