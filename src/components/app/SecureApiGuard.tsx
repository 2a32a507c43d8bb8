import type { ReactNode } from 'react';

import { i18n } from '@/locales';

import { NoticeScreen } from './NoticeScreen';
import { UiProviders } from './UiProviders';

const HTTPS_URL_PATTERN = /^https:\/\/[^/]/i;

interface SecureApiGuardProps {
  apiUrl: string;
  children: ReactNode;
}

/** Keeps the app from starting, and so from sending anything, unless `apiUrl` uses HTTPS. */
export function SecureApiGuard({ apiUrl, children }: SecureApiGuardProps) {
  if (HTTPS_URL_PATTERN.test(apiUrl)) return children;
  return (
    <UiProviders themePreference="system">
      <NoticeScreen
        artwork="lock"
        title={i18n.t('common.insecureServerTitle')}
        message={i18n.t('common.insecureServerMessage')}
      />
    </UiProviders>
  );
}
