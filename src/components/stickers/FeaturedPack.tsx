import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandGradient } from '@/components/ui/BrandGradient';
import { Text } from '@/components/ui/Text';
import type { StickerPack } from '@/services/stickers';

import { getPackSummary } from './getPackSummary';
import { PackButton } from './PackButton';
import { PackLink } from './PackLink';
import { StickerImage } from './StickerImage';

export function FeaturedPack({ pack }: { pack: StickerPack }) {
  const { t } = useTranslation();
  const [cover, companion] = pack.stickers;

  return (
    <BrandGradient className="mx-4 mb-1 mt-1 min-h-[156px] flex-row items-center rounded-[20px]">
      <PackLink pack={pack} className="active:bg-shadow" />
      <View pointerEvents="box-none" className="flex-1 items-start gap-1 py-4 pl-5">
        <View pointerEvents="none" aria-hidden className="gap-0.5">
          <Text
            variant="micro"
            weight="semibold"
            tone="onFill"
            className="uppercase tracking-wider"
          >
            {t('stickers.featured')}
          </Text>
          <Text variant="heading" tone="onFill">
            {pack.title}
          </Text>
          <Text variant="label" weight="regular" tone="onFill">
            {getPackSummary(pack)}
          </Text>
        </View>
        <PackButton pack={pack} isOnBanner />
      </View>
      <View pointerEvents="none" className="w-[44%] items-end pr-3">
        {cover && <StickerImage sticker={cover} size="76%" />}
        {companion && (
          <View className="absolute -bottom-3 left-0 w-[42%] -rotate-6">
            <StickerImage sticker={companion} size="100%" />
          </View>
        )}
      </View>
    </BrandGradient>
  );
}
