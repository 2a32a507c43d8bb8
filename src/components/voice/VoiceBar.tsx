import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';

interface VoiceBarProps {
  onDiscard: () => void;
  onSend: () => void;
  children: ReactNode;
}

/** The composer's row for a locked or stopped recording. */
export function VoiceBar({ onDiscard, onSend, children }: VoiceBarProps) {
  const { t } = useTranslation();
  return (
    <View className="absolute inset-0 flex-row items-end gap-1 bg-surface px-1.5 py-1.5">
      <IconButton
        icon="trash-outline"
        tone="danger"
        accessibilityLabel={t('voice.discard')}
        onPress={onDiscard}
      />
      <View className="h-11 flex-1 flex-row items-center">
        <View className="absolute inset-x-0 inset-y-0.5 rounded-[20px] bg-page" />
        {children}
      </View>
      <IconButton
        icon="arrow-up"
        variant="filled"
        accessibilityLabel={t('voice.send')}
        onPress={onSend}
      />
    </View>
  );
}
