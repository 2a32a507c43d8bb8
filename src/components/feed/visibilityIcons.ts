import type { IconName } from '@/components/ui/Icon';
import type { Post } from '@/services/posts';

export const VISIBILITY_ICONS = {
  everyone: 'earth',
  friends: 'people',
  onlyMe: 'lock-closed',
} as const satisfies Record<Post['visibility'], IconName>;
