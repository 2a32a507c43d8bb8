import type { SessionStorage } from '@/adapters/sessionStorage';

const SESSION_KEY = 'kinloop.session';
const SIGNED_OUT_TOKENS_KEY = 'kinloop.signedOutTokens';

export const browserSessionStorage: SessionStorage = {
  readSession: async () => JSON.parse(localStorage.getItem(SESSION_KEY) ?? 'null'),
  writeSession: async (session) => localStorage.setItem(SESSION_KEY, JSON.stringify(session)),
  removeSession: async () => localStorage.removeItem(SESSION_KEY),
  readSignedOutTokens: async () => JSON.parse(localStorage.getItem(SIGNED_OUT_TOKENS_KEY) ?? '[]'),
  writeSignedOutTokens: async (tokens) =>
    localStorage.setItem(SIGNED_OUT_TOKENS_KEY, JSON.stringify(tokens)),
};
