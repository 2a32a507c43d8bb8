import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

/** `uploadProgress` is from 0 to 1 while photos upload, and null while the post is created. */
export function ComposeProgress({ uploadProgress }: { uploadProgress: number | null }) {
  const { t } = useTranslation();
  const percent = Math.round((uploadProgress ?? 1) * 100);
  const label = uploadProgress === null ? t('feed.posting') : t('feed.uploading', { percent });
  return (
    <View accessible role="progressbar" aria-label={label} className="bg-accent-tint">
      <Text variant="footnote" weight="medium" tone="accent" className="px-4 py-1.5 text-center">
        {label}
      </Text>
      <View className="h-0.5 bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}
