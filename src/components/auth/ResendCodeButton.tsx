import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useCodeResend } from '@/hooks/auth/useCodeResend';

interface ResendCodeButtonProps {
  email: string;
  onResent: () => void;
}

export function ResendCodeButton({ email, onResent }: ResendCodeButtonProps) {
  const { t } = useTranslation();
  const { remainingSeconds, isSending, resendCode } = useCodeResend(email, onResent);

  if (remainingSeconds > 0) {
    return (
      <Text tone="secondary" className="py-3.5 text-center">
        {t('auth.resendCountdown', { count: remainingSeconds })}
      </Text>
    );
  }
  return (
    <Button
      label={t('auth.resendCode')}
      variant="text"
      isLoading={isSending}
      onPress={() => void resendCode()}
    />
  );
}
