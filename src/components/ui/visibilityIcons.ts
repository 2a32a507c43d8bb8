import type { IconName } from './Icon';
import type { Visibility } from '@/services/profiles';

export const VISIBILITY_ICONS = {
  everyone: 'earth',
  friends: 'people',
  onlyMe: 'lock-closed',
} as const satisfies Record<Visibility, IconName>;
