import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { showToast } from '@/store/toast';

/** Returns a function that opens a URL in another app, and shows a toast when none handles it. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  return (url) => {
    Linking.openURL(url).catch(() => showToast(t('common.linkFailed')));
  };
}
