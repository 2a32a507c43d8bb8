import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { FormField } from '@/components/ui/FormField';
import type { IconName } from '@/components/ui/Icon';
import { SheetRow } from '@/components/ui/SheetRow';
import { Text } from '@/components/ui/Text';
import { MAX_REPORT_TEXT_LENGTH } from '@/constants/limits.generated';
import {
  REPORT_REASONS,
  type ReportFormState,
  type ReportReason,
} from '@/hooks/reports/useReportForm';
import type { ReportTarget } from '@/services/reports';
import { validateLength } from '@/utils/validation';

const REASON_ICONS: Record<ReportReason, IconName> = {
  spam: 'mail-unread-outline',
  harassment: 'sad-outline',
  hate: 'megaphone-outline',
  violence: 'warning-outline',
  sexual: 'eye-off-outline',
  selfHarm: 'medkit-outline',
  impersonation: 'id-card-outline',
  other: 'ellipsis-horizontal-circle-outline',
};

interface ReportFormProps {
  target: ReportTarget;
  form: ReportFormState;
}

/** Asks for a reason, then for optional details. */
export function ReportForm({ target, form }: ReportFormProps) {
  const { t } = useTranslation();
  const { reason, setReason, control, isSending, errorText, sendReport } = form;

  if (reason === null) {
    return (
      <>
        <Text variant="subhead" tone="secondary" className="px-6 pb-2 text-center">
          {t('reports.prompt')}
        </Text>
        {REPORT_REASONS.map((option) => (
          <SheetRow
            key={option}
            icon={REASON_ICONS[option]}
            label={t(`reports.reasons.${option}`)}
            onPress={() => setReason(option)}
          />
        ))}
      </>
    );
  }
  return (
    <View className="gap-2 px-6">
      <Text variant="subhead" tone="secondary" className="pb-2 text-center">
        {t(`reports.reasons.${reason}`)}
      </Text>
      <FormField
        control={control}
        name="details"
        rules={{ validate: (text) => validateLength(text, MAX_REPORT_TEXT_LENGTH) }}
        label={t('reports.detailsLabel')}
        placeholder={t('reports.detailsPlaceholder')}
        characterLimit={MAX_REPORT_TEXT_LENGTH}
        multiline
      />
      <FieldError message={errorText} />
      <Button
        label={t('reports.submit')}
        isLoading={isSending}
        onPress={() => sendReport(target, reason)}
        className="mt-2"
      />
      <Button label={t('reports.changeReason')} variant="text" onPress={() => setReason(null)} />
    </View>
  );
}
