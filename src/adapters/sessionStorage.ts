import * as SecureStore from 'expo-secure-store';

const SESSION_KEY = 'kinloop.session';
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export interface StoredSession {
  accessToken: string;
  userId: string;
}

export interface SessionStorage {
  readSession(): Promise<StoredSession | null>;
  writeSession(session: StoredSession): Promise<void>;
  removeSession(): Promise<void>;
}

export const nativeSessionStorage: SessionStorage = {
  async readSession() {
    const json = await SecureStore.getItemAsync(SESSION_KEY, KEYCHAIN_OPTIONS);
    return json === null ? null : JSON.parse(json);
  },
  writeSession: (session) =>
    SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), KEYCHAIN_OPTIONS),
  removeSession: () => SecureStore.deleteItemAsync(SESSION_KEY, KEYCHAIN_OPTIONS),
};
