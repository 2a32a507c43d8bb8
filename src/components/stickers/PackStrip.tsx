import { clsx } from 'clsx';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { RECENT_TAB_ID, type StickerTrayState } from '@/hooks/stickers/useStickerTray';

import { StickerImage } from './StickerImage';

export function PackStrip({ ownedPacks, selectedPack, selectTab }: StickerTrayState) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center pr-1.5">
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" className="flex-row gap-1 px-2">
          <PackTab
            label={t('stickers.recent')}
            isSelected={!selectedPack}
            onPress={() => selectTab(RECENT_TAB_ID)}
          >
            <Icon name="time-outline" size={24} tone={selectedPack ? 'secondary' : 'accent'} />
          </PackTab>
          {ownedPacks.map(({ id, title, stickers: [cover] }) => (
            <PackTab
              key={id}
              label={title}
              isSelected={id === selectedPack?.id}
              onPress={() => selectTab(id)}
            >
              {cover && <StickerImage sticker={cover} size={36} />}
            </PackTab>
          ))}
        </View>
      </ScrollView>
      <IconButton
        icon="bag-add-outline"
        variant="tinted"
        accessibilityLabel={t('stickers.storeTitle')}
        onPress={() => router.navigate('/stickers')}
      />
    </View>
  );
}

interface PackTabProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

function PackTab({ label, isSelected, onPress, children }: PackTabProps) {
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      className={clsx(
        'size-11 items-center justify-center rounded-xl active:opacity-60',
        isSelected ? 'bg-accent-tint' : 'bg-transparent',
      )}
    >
      {children}
    </Pressable>
  );
}
