import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountScope } from '@/hooks/useAccountScope';
import type { FormSubmission } from '@/hooks/useSubmittedForm';
import { exportAccountData } from '@/services/dataExport';

/** Leaving the screen cancels the download. */
export function useDataExport(): FormSubmission {
  const { t } = useTranslation();
  const { apiUrl, getAccessToken, adapters } = useAccountScope();
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const { mutate, isPending, error } = useMutation({
    meta: { isErrorInline: true },
    mutationFn() {
      abortControllerRef.current = new AbortController();
      return exportAccountData({
        apiUrl,
        getAccessToken,
        files: adapters.files,
        fileName: t('settings.export.fileName', { date: format(new Date(), 'yyyy-MM-dd') }),
        signal: abortControllerRef.current.signal,
      });
    },
  });
  return { submit: () => mutate(), isSubmitting: isPending, error };
}
