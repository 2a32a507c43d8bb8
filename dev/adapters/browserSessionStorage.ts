import type { SessionStorage } from '@/adapters/sessionStorage';

const SESSION_KEY = 'kinloop.session';

export const browserSessionStorage: SessionStorage = {
  readSession: async () => JSON.parse(localStorage.getItem(SESSION_KEY) ?? 'null'),
  writeSession: async (session) => localStorage.setItem(SESSION_KEY, JSON.stringify(session)),
  removeSession: async () => localStorage.removeItem(SESSION_KEY),
};
