import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/Text';

/** Stands for a group message from a user with whom a block exists. */
export function CollapsedMessage({ onShow }: { onShow: () => void }) {
  const { t } = useTranslation();
  return (
    <View className="items-start pe-3 ps-12">
      <Pressable
        role="button"
        hitSlop={{ top: 10 }}
        onPress={onShow}
        className="pb-2.5 active:opacity-60"
      >
        <View className="rounded-xl bg-chip px-3 py-1">
          <Text variant="caption" weight="medium" tone="secondary">
            {t('conversation.message.collapsed')} ·{' '}
            <Text tone="accent">{t('conversation.message.show')}</Text>
          </Text>
        </View>
      </Pressable>
    </View>
  );
}
