import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from '@/components/report/ReportSheet';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useAccountScope } from '@/hooks/useAccountScope';
import { copyToClipboard } from '@/store/clipboard';

interface ContentMenuProps {
  type: 'post' | 'comment';
  content: { id: string; authorId: string; text: string };
  accessibilityLabel: string;
  canDelete: boolean;
  onDelete: () => void;
}

/** The options button of a post or a comment, with its sheets. */
export function ContentMenu({
  type,
  content,
  accessibilityLabel,
  canDelete,
  onDelete,
}: ContentMenuProps) {
  const { t } = useTranslation();
  const { userId } = useAccountScope();
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | 'delete' | null>(null);
  const handleClose = () => setOpenSheet(null);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        iconSize={type === 'post' ? 20 : 16}
        tone="secondary"
        accessibilityLabel={accessibilityLabel}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={handleClose}
        accessibilityLabel={accessibilityLabel}
        actions={[
          content.text !== '' && {
            label: t('feed.copyText'),
            icon: 'copy-outline',
            onPress: () => void copyToClipboard(content.text),
          },
          content.authorId !== userId && {
            label: t(`reports.titles.${type}`),
            icon: 'flag-outline',
            isDestructive: true,
            onPress: () => setOpenSheet('report'),
          },
          canDelete && {
            label: t(`feed.deletion.${type}.action`),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      <ReportSheet
        target={openSheet === 'report' ? { type, id: content.id } : null}
        onClose={handleClose}
      />
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        onClose={handleClose}
        onConfirm={onDelete}
        title={t(`feed.deletion.${type}.title`)}
        message={t(`feed.deletion.${type}.message`)}
        confirmLabel={t('common.delete')}
        isDestructive
      />
    </>
  );
}
