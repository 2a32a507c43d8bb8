import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/utils/navigation';

import { NoticeScreen } from './NoticeScreen';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <NoticeScreen
      artwork="compass"
      title={t('common.notFoundTitle')}
      message={t('common.notFoundMessage')}
      action={{ label: t('common.goHome'), onPress: navigateBack }}
    />
  );
}
