import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/theme';
import { usePackActions } from '@/hooks/stickers/usePackActions';
import { usePackStatus } from '@/hooks/stickers/usePackStatus';
import type { StickerPack } from '@/services/stickers';

interface PackButtonProps {
  pack: StickerPack;
  isOnBanner?: boolean;
}

/** The pill of a pack in the store: its action, or its status when it has none. */
export function PackButton({ pack, isOnBanner = false }: PackButtonProps) {
  const { t } = useTranslation();
  const status = usePackStatus(pack);
  const { isPending, acquirePack } = usePackActions(pack);
  const label = status === 'buy' ? pack.priceLabel : t(`stickers.${status}`);
  const accessibilityLabel = t('common.labelWithValue', { label, value: pack.title });

  if (status === 'get' || status === 'buy') {
    const rowVariant = status === 'get' ? 'tinted' : 'filled';
    return (
      <Button
        size="pill"
        variant={isOnBanner ? 'inverse' : rowVariant}
        label={label}
        accessibilityLabel={accessibilityLabel}
        isLoading={isPending}
        onPress={acquirePack}
      />
    );
  }
  return (
    <View
      accessible
      role="status"
      aria-label={accessibilityLabel}
      className="my-[5px] min-h-[34px] justify-center rounded-full bg-input px-4 py-1"
    >
      <Text
        variant="label"
        weight="semibold"
        tone="secondary"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}
