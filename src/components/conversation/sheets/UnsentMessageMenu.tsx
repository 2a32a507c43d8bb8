import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { useMessageActions } from '@/hooks/conversation/useMessageActions';

import type { MessageSheetProps } from './types';

interface UnsentMessageMenuProps extends MessageSheetProps {
  hasFailed: boolean;
}

export function UnsentMessageMenu({ message, hasFailed, ...sheetProps }: UnsentMessageMenuProps) {
  const { t } = useTranslation();
  const { retryUnsent, copyText, discardUnsent } = useMessageActions(message);
  return (
    <ActionSheet
      {...sheetProps}
      title={t(`chats.delivery.${hasFailed ? 'failed' : 'pending'}`)}
      actions={[
        hasFailed && { label: t('common.retry'), icon: 'refresh', onPress: retryUnsent },
        Boolean(message.body) && {
          label: t('common.copy'),
          icon: 'copy-outline',
          onPress: copyText,
        },
        {
          label: t('common.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: discardUnsent,
        },
      ]}
    />
  );
}
