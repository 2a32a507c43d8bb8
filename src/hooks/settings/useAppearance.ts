import { useStore } from 'zustand';

import { useAppEnvironment } from '@/hooks/useAppEnvironment';
import type { AppearanceState } from '@/store/appearance';

export function useAppearance(): AppearanceState {
  return useStore(useAppEnvironment().appearanceStore);
}
