import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useConnection } from '@/hooks/useAccountScope';
import { isWaitingForNetwork } from '@/store/connection';

export function ConnectionBanner() {
  const { t } = useTranslation();
  if (!useConnection(isWaitingForNetwork)) return null;
  return <Banner icon="cloud-offline-outline" text={t('common.waitingForNetwork')} />;
}
