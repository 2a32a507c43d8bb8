import { Trans } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { useAppEnvironment } from '@/hooks/useAppEnvironment';
import { useOpenUrl } from '@/hooks/useOpenUrl';

export function LegalNote() {
  const { termsUrl, privacyUrl } = useAppEnvironment().links;
  const openUrl = useOpenUrl();

  if (!termsUrl || !privacyUrl) return null;
  const renderLink = (url: string) => (
    <Text role="link" tone="accent" weight="medium" onPress={() => openUrl(url)} />
  );
  return (
    <Text variant="caption" tone="secondary" className="py-1 text-center">
      <Trans
        i18nKey="auth.legalNote"
        components={{ terms: renderLink(termsUrl), privacy: renderLink(privacyUrl) }}
      />
    </Text>
  );
}
