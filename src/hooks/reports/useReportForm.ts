import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAccountScope } from '@/hooks/useAccountScope';
import { createReport, type ReportTarget } from '@/services/reports';
import { showToast } from '@/store/toast';
import { getErrorText } from '@/utils/errors';

export const REPORT_REASONS = [
  'spam',
  'harassment',
  'hate',
  'violence',
  'sexual',
  'selfHarm',
  'impersonation',
  'other',
] as const;

export type ReportReason = (typeof REPORT_REASONS)[number];

export function useReportForm(target: ReportTarget, onSent: () => void) {
  const { t } = useTranslation();
  const { http } = useAccountScope();
  const { control, formState, handleSubmit } = useForm({ defaultValues: { details: '' } });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (values: { reason: ReportReason; details: string }) =>
      createReport(http, { targetType: target.type, targetId: target.id, ...values }),
    onSuccess: () => showToast(t('reports.sent')),
    meta: { isErrorInline: true },
  });

  return {
    control,
    hasDetails: formState.isDirty,
    isSending: isPending,
    errorText: error && getErrorText(error),
    sendReport: (reason: ReportReason) =>
      void handleSubmit(({ details }) => mutate({ reason, details }, { onSuccess: onSent }))(),
  };
}
