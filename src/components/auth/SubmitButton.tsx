import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button, type ButtonProps } from '@/components/ui/Button';
import type { FormSubmission } from '@/hooks/useSubmittedForm';
import { hasErrorCode, isUnanswered } from '@/services/http';
import { getErrorText } from '@/utils/errors';

interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  submission: FormSubmission;
}

/** Shows the form's failure above the button, which reads Retry if the server did not answer. */
export function SubmitButton({ label, variant, submission }: SubmitButtonProps) {
  const { t } = useTranslation();
  const { submit, isSubmitting, error } = submission;
  const canRetry = isUnanswered(error);

  return (
    <View className="gap-3 pt-2">
      {error !== null && (
        <Banner
          isInset
          text={
            hasErrorCode(error, 'network') ? t('common.waitingForNetwork') : getErrorText(error)
          }
          variant={canRetry ? 'warning' : 'danger'}
          icon={canRetry ? 'cloud-offline-outline' : 'alert-circle-outline'}
        />
      )}
      <Button
        label={canRetry ? t('common.retry') : label}
        variant={variant}
        isLoading={isSubmitting}
        onPress={submit}
      />
    </View>
  );
}
