import type { IconName } from '@/components/ui/Icon';
import type { Post } from '@/services/posts';

export const VISIBILITY_ICONS: Record<Post['visibility'], IconName> = {
  everyone: 'earth',
  friends: 'people',
  onlyMe: 'lock-closed',
};
