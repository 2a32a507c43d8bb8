import { useTranslation } from 'react-i18next';

import { AuthFormScreen } from '@/components/auth/AuthFormScreen';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { Text } from '@/components/ui/Text';
import { useDataExport } from '@/hooks/settings/useDataExport';

import { FactList } from './FactList';

export function ExportScreen() {
  const { t } = useTranslation();
  const submission = useDataExport();

  return (
    <AuthFormScreen
      artwork="package"
      title={t('settings.export.title')}
      message={t('settings.export.message')}
    >
      <FactList
        facts={[
          { icon: 'person-outline', text: t('settings.export.profile') },
          { icon: 'newspaper-outline', text: t('settings.export.posts') },
          { icon: 'chatbubbles-outline', text: t('settings.export.messages') },
          { icon: 'images-outline', text: t('settings.export.media') },
        ]}
      />
      <SubmitButton label={t('settings.export.action')} submission={submission} />
      <Text variant="footnote" tone="secondary" className="text-center">
        {t('settings.export.note')}
      </Text>
    </AuthFormScreen>
  );
}
