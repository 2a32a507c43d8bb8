import { router } from 'expo-router';
import { Linking } from 'react-native';

import { i18n } from '@/locales';
import { showToast } from '@/store/toast';
import { findInvitePath } from '@/utils/links';

import { useAppEnvironment } from './useAppEnvironment';

/**
 * Returns a function that opens the server's invite links in this app and any other URL in another
 * app. It shows a toast when no app handles the URL.
 */
export function useOpenUrl(): (url: string) => void {
  const { apiUrl } = useAppEnvironment();

  return (url) => {
    const invitePath = findInvitePath(url);
    const isInvite = invitePath && url.startsWith(apiUrl.replace(/\/$/, '') + invitePath);
    if (isInvite) router.navigate(invitePath);
    else Linking.openURL(url).catch(() => showToast(i18n.t('common.linkFailed')));
  };
}
