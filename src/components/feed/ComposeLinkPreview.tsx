import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useLinkPreview } from '@/hooks/feed/useLinkPreview';

import { LinkPreviewCard } from './LinkPreviewCard';

export function ComposeLinkPreview({ url, onRemove }: { url: string; onRemove: () => void }) {
  const { t } = useTranslation();
  const { preview, isLoading } = useLinkPreview(url);
  return (
    <LinkPreviewCard
      preview={preview}
      isLoading={isLoading}
      trailing={
        <IconButton
          icon="close"
          iconSize={20}
          tone="secondary"
          accessibilityLabel={t('feed.removeLink')}
          onPress={onRemove}
        />
      }
    />
  );
}
