import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeScreen } from './NoticeScreen';
import { UiProviders } from './UiProviders';

const HTTPS_URL_PATTERN = /^https:\/\/[^/]/i;

interface SecureApiGuardProps {
  apiUrl: string;
  children: ReactNode;
}

/** Keeps the app from starting, and so from sending anything, unless `apiUrl` uses HTTPS. */
export function SecureApiGuard({ apiUrl, children }: SecureApiGuardProps) {
  const { t } = useTranslation();

  if (HTTPS_URL_PATTERN.test(apiUrl)) return children;
  return (
    <UiProviders themePreference="system">
      <NoticeScreen
        artwork="lock"
        title={t('common.insecureServerTitle')}
        message={t('common.insecureServerMessage')}
      />
    </UiProviders>
  );
}
