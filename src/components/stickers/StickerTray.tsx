import BottomSheet from '@gorhom/bottom-sheet';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { SheetHandle } from '@/components/ui/SheetModal';
import { Text } from '@/components/ui/Text';
import { useComposerTray } from '@/hooks/conversation/useComposerTray';
import { useStickerTray, type StickerTrayState } from '@/hooks/stickers/useStickerTray';

import { PackStrip } from './PackStrip';
import { StickerGridSkeleton } from './StickerGridSkeleton';
import { StickerImage } from './StickerImage';

const SNAP_POINTS = ['100%'];

/** Fills the keyboard's area. Dragging its handle down closes it. */
export function StickerTray({ conversationId }: { conversationId: string }) {
  const { closeTray } = useComposerTray();
  const tray = useStickerTray(conversationId);

  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      // Without it, the sheet stays off screen when its container is measured before its handle.
      animateOnMount
      enableContentPanningGesture={false}
      enableDynamicSizing={false}
      enableOverDrag={false}
      enablePanDownToClose
      snapPoints={SNAP_POINTS}
      backgroundComponent={null}
      handleComponent={SheetHandle}
      onClose={closeTray}
    >
      <PackStrip {...tray} />
      <TrayContent {...tray} />
    </BottomSheet>
  );
}

function TrayContent(tray: StickerTrayState) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { loadStatus, reload, ownedPacks, selectedPack, visibleStickers, sendSticker } = tray;

  if (loadStatus === 'loading') return <StickerGridSkeleton />;
  if (loadStatus === 'error') {
    const action = { label: t('common.retry'), onPress: reload };
    return <TrayNotice text={t('stickers.trayError')} action={action} />;
  }
  if (ownedPacks.length === 0) {
    const action = {
      label: t('stickers.browseStore'),
      onPress: () => router.navigate('/stickers'),
    };
    return <TrayNotice text={t('stickers.emptyTrayMessage')} action={action} />;
  }
  if (visibleStickers.length === 0) return <TrayNotice text={t('stickers.emptyRecentMessage')} />;
  return (
    <ScrollView key={selectedPack?.id} contentContainerStyle={{ paddingBottom: insets.bottom }}>
      <Text
        role="heading"
        variant="footnote"
        weight="semibold"
        tone="secondary"
        className="px-4 pt-2"
      >
        {selectedPack?.title ?? t('stickers.recent')}
      </Text>
      <View className="flex-row flex-wrap px-2">
        {visibleStickers.map((sticker) => (
          <Pressable
            key={sticker.id}
            role="button"
            aria-label={t('stickers.sendSticker', { label: sticker.label })}
            onPress={() => sendSticker(sticker)}
            className="w-1/4 rounded-2xl p-1.5 active:bg-pressed"
          >
            <StickerImage sticker={sticker} size="100%" />
          </Pressable>
        ))}
      </View>
    </ScrollView>
  );
}

interface TrayNoticeProps {
  text: string;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

function TrayNotice({ text, action }: TrayNoticeProps) {
  return (
    <View className="flex-1 items-center justify-center gap-3 px-8 pb-10">
      <Text variant="subhead" tone="secondary" className="text-center">
        {text}
      </Text>
      {action && <Button variant="tinted" size="medium" {...action} />}
    </View>
  );
}
