import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CODE_RESEND_SECONDS } from '@/constants/limits.generated';
import { showErrorToast, showToast } from '@/store/toast';

import { useAuthActions } from './useAuthActions';

const MS_PER_SECOND = 1000;

/** Counts down from the first render, which follows the first code. */
export function useCodeResend(email: string, onResent: () => void) {
  const { t } = useTranslation();
  const { requestCode } = useAuthActions();
  const [sendTime, setSendTime] = useState(Date.now);
  const [remainingSeconds, setRemainingSeconds] = useState<number>(CODE_RESEND_SECONDS);
  const [isSending, setIsSending] = useState(false);

  useEffect(() => {
    // Timers stop while the user is in the mail app, so each tick reads the clock.
    const timer = setInterval(() => {
      const elapsedSeconds = Math.floor((Date.now() - sendTime) / MS_PER_SECOND);
      setRemainingSeconds(Math.max(CODE_RESEND_SECONDS - elapsedSeconds, 0));
    }, MS_PER_SECOND);
    return () => clearInterval(timer);
  }, [sendTime]);

  async function resendCode(): Promise<void> {
    setIsSending(true);
    try {
      await requestCode(email);
      setSendTime(Date.now());
      setRemainingSeconds(CODE_RESEND_SECONDS);
      onResent();
      showToast(t('auth.codeResent'));
    } catch (error) {
      showErrorToast(error);
    }
    setIsSending(false);
  }

  return { remainingSeconds, isSending, resendCode };
}
