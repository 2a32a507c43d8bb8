import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  onDiscard: () => void;
}

/** Asks before the user's input is dropped. */
export function DiscardSheet({ onDiscard, ...props }: DiscardSheetProps) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...props}
      onConfirm={onDiscard}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      isDestructive
    />
  );
}
