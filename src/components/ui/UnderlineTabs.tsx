import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '@/constants/theme';

import { Badge } from './Badge';
import { Divider } from './Divider';
import { Text } from './Text';

interface UnderlineTabsProps<Key extends string> {
  tabs: readonly { key: Key; label: string; count?: number }[];
  selectedKey: Key;
  onSelect: (key: Key) => void;
}

export function UnderlineTabs<Key extends string>({
  tabs,
  selectedKey,
  onSelect,
}: UnderlineTabsProps<Key>) {
  const { t } = useTranslation();
  return (
    <View>
      <View role="tablist" className="flex-row px-2">
        {tabs.map(({ key, label, count = 0 }) => (
          <Pressable
            key={key}
            role="tab"
            aria-label={count > 0 ? t('common.labelWithValue', { label, value: count }) : label}
            aria-selected={key === selectedKey}
            onPress={() => onSelect(key)}
            className="min-h-11 shrink grow flex-row items-center justify-center gap-1.5 px-2 active:opacity-60"
          >
            <Text
              variant="subhead"
              weight="semibold"
              tone={key === selectedKey ? 'accent' : 'secondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              className="shrink"
            >
              {label}
            </Text>
            <Badge count={count} size="small" />
            {key === selectedKey && (
              <View className="absolute inset-x-2 bottom-0 h-[3px] rounded-t-full bg-accent" />
            )}
          </Pressable>
        ))}
      </View>
      <Divider />
    </View>
  );
}
