import { setStringAsync } from 'expo-clipboard';

import { i18n } from '@/locales';

import { showErrorToast, showToast } from './toast';

/** Never rejects: a toast reports the result. */
export function copyToClipboard(
  text: string,
  confirmation: string = i18n.t('common.copied'),
): Promise<void> {
  return setStringAsync(text).then(() => showToast(confirmation), showErrorToast);
}
