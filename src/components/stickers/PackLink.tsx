import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { StickerPack } from '@/services/stickers';

import { getPackSummary } from './getPackSummary';

/** Fills its parent behind the content, so that the pack's button is not nested in it. */
export function PackLink({ pack, className }: { pack: StickerPack; className: string }) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="link"
      aria-label={t('common.labelWithValue', { label: pack.title, value: getPackSummary(pack) })}
      onPress={() => router.navigate(`/stickers/${pack.id}`)}
      className={`absolute inset-0 ${className}`}
    />
  );
}
