import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { useChatSettings } from '@/hooks/chats/useChatSettings';

const MUTE_PERIODS = [
  { period: 'eightHours', icon: 'time-outline' },
  { period: 'oneWeek', icon: 'calendar-outline' },
  { period: 'always', icon: 'notifications-off-outline' },
] as const;

interface MuteSheetProps {
  conversationId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function MuteSheet({ conversationId, ...sheetProps }: MuteSheetProps) {
  const { t } = useTranslation();
  const { updateChatSettings } = useChatSettings(conversationId);
  return (
    <ActionSheet
      {...sheetProps}
      title={t('chats.mute.title')}
      actions={MUTE_PERIODS.map(({ period, icon }) => ({
        label: t(`chats.mute.${period}`),
        icon,
        onPress: () => updateChatSettings({ mute: period }),
      }))}
    />
  );
}
