import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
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

interface ReportValues {
  target: ReportTarget;
  reason: ReportReason;
  details: string;
}

export function useReportForm(onSent: () => void) {
  const { t } = useTranslation();
  const { http } = useAccountScope();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const form = useForm({ defaultValues: { details: '' } });
  const mutation = useMutation({
    mutationFn: ({ target, ...values }: ReportValues) =>
      createReport(http, { targetType: target.type, targetId: target.id, ...values }),
    onSuccess: () => showToast(t('reports.sent')),
    meta: { isErrorInline: true },
  });

  return {
    reason,
    setReason,
    control: form.control,
    hasDetails: form.formState.isDirty,
    isSending: mutation.isPending,
    errorText: mutation.error && getErrorText(mutation.error),
    sendReport: (target: ReportTarget, reason: ReportReason) =>
      void form.handleSubmit(({ details }) =>
        mutation.mutate({ target, reason, details }, { onSuccess: onSent }),
      )(),
    resetForm(): void {
      setReason(null);
      form.reset();
      mutation.reset();
    },
  };
}

export type ReportFormState = ReturnType<typeof useReportForm>;
