import { createStore, type StoreApi } from 'zustand';

import type { ThemePreference } from '@/constants/theme';
import { deviceStorage } from '@/sync/storage';

const STORAGE_KEY = 'themePreference';

export interface AppearanceState {
  isRestored: boolean;
  preference: ThemePreference;
  restorePreference: () => Promise<void>;
  setPreference: (preference: ThemePreference) => Promise<void>;
}

export type AppearanceStore = StoreApi<AppearanceState>;

/** The preference belongs to the device, so it also applies while signed out. */
export function createAppearanceStore(): AppearanceStore {
  return createStore<AppearanceState>((set) => ({
    isRestored: false,
    preference: 'system',

    async restorePreference() {
      try {
        const preference = await deviceStorage.readValue<ThemePreference>(STORAGE_KEY);
        if (preference) set({ preference });
      } finally {
        set({ isRestored: true });
      }
    },

    async setPreference(preference) {
      set({ preference });
      await deviceStorage.writeValue(STORAGE_KEY, preference);
    },
  }));
}
