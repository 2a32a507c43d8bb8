import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useComposerTray } from '@/hooks/conversation/useComposerTray';

export const StickerTrayButton = memo(function StickerTrayButton() {
  const { t } = useTranslation();
  const { isTrayOpen, toggleTray } = useComposerTray();
  return (
    <IconButton
      icon={isTrayOpen ? 'keyboard-outline' : 'happy-outline'}
      iconSize={isTrayOpen ? 21 : 24}
      tone="secondary"
      accessibilityLabel={t(isTrayOpen ? 'stickers.showKeyboard' : 'stickers.trayTitle')}
      onPress={toggleTray}
    />
  );
});
