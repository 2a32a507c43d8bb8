import * as SecureStore from 'expo-secure-store';

const SESSION_KEY = 'kinloop.session';
const SIGNED_OUT_TOKENS_KEY = 'kinloop.signedOutTokens';
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export interface StoredSession {
  accessToken: string;
  userId: string;
}

export interface SessionStorage {
  readSession(): Promise<StoredSession | null>;
  writeSession(session: StoredSession): Promise<void>;
  removeSession(): Promise<void>;
  /** Returns the tokens of sessions that ended on this device and not yet on the server. */
  readSignedOutTokens(): Promise<string[]>;
  writeSignedOutTokens(tokens: string[]): Promise<void>;
}

export const nativeSessionStorage: SessionStorage = {
  async readSession() {
    const json = await SecureStore.getItemAsync(SESSION_KEY, KEYCHAIN_OPTIONS);
    return json === null ? null : JSON.parse(json);
  },
  writeSession: (session) =>
    SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), KEYCHAIN_OPTIONS),
  removeSession: () => SecureStore.deleteItemAsync(SESSION_KEY, KEYCHAIN_OPTIONS),
  readSignedOutTokens: async () =>
    JSON.parse((await SecureStore.getItemAsync(SIGNED_OUT_TOKENS_KEY, KEYCHAIN_OPTIONS)) ?? '[]'),
  writeSignedOutTokens: (tokens) =>
    SecureStore.setItemAsync(SIGNED_OUT_TOKENS_KEY, JSON.stringify(tokens), KEYCHAIN_OPTIONS),
};
