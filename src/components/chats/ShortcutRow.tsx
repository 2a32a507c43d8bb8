import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { AVATAR_RADIUS_RATIO } from '@/constants/theme';

interface ShortcutRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** The avatar size of the rows around this one. */
  size: number;
  onPress: () => void;
}

/** A row that leads to another screen, aligned with rows of people or chats. */
export function ShortcutRow({ icon, size, ...rowProps }: ShortcutRowProps) {
  return (
    <ListRow
      {...rowProps}
      avatar={
        <View
          className="items-center justify-center bg-accent-tint"
          style={{ width: size, height: size, borderRadius: size * AVATAR_RADIUS_RATIO }}
        >
          <Icon name={icon} size={24} tone="accent" />
        </View>
      }
    />
  );
}
