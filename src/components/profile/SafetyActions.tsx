import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReportSheet } from '@/components/report/ReportSheet';
import { Button } from '@/components/ui/Button';
import { useBlockActions } from '@/hooks/friends/useBlockActions';

/** Block, which takes one tap, and Report. */
export function SafetyActions({ userId, canBlock = true }: { userId: string; canBlock?: boolean }) {
  const { t } = useTranslation();
  const { isPending, blockUser } = useBlockActions(userId);
  const [isReportOpen, setIsReportOpen] = useState(false);
  const buttonProps = { variant: 'textSecondary', size: 'medium', className: 'flex-1' } as const;

  return (
    <View className="flex-row gap-2.5">
      {canBlock && (
        <Button
          {...buttonProps}
          label={t('profile.block')}
          icon="ban-outline"
          isLoading={isPending}
          onPress={blockUser}
        />
      )}
      <Button
        {...buttonProps}
        label={t('profile.report')}
        icon="flag-outline"
        onPress={() => setIsReportOpen(true)}
      />
      <ReportSheet
        target={isReportOpen ? { type: 'user', id: userId } : null}
        onClose={() => setIsReportOpen(false)}
      />
    </View>
  );
}
