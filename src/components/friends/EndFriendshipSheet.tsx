import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

interface EndFriendshipSheetProps {
  variant: 'unfriend' | 'cancelRequest';
  name: string;
  isOpen: boolean;
  onClose: () => void;
  onConfirm: () => void;
}

export function EndFriendshipSheet({ variant, name, ...sheetProps }: EndFriendshipSheetProps) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t(`friends.${variant}.title`, { name })}
      message={t(`friends.${variant}.message`, { name })}
      confirmLabel={t(`friends.${variant}.confirm`)}
      cancelLabel={t(`friends.${variant}.keep`)}
      isDestructive
    />
  );
}
