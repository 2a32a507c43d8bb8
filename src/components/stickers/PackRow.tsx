import { View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';
import type { StickerPack } from '@/services/stickers';

import { getPackSummary } from './getPackSummary';
import { PackButton } from './PackButton';
import { PackLink } from './PackLink';
import { StickerImage } from './StickerImage';

export const PREVIEW_STICKER_COUNT = 5;

export function PackRow({ pack }: { pack: StickerPack }) {
  return (
    <View>
      <PackLink pack={pack} className="active:bg-pressed" />
      <View pointerEvents="box-none" className="flex-row items-center gap-3 px-4 pt-2.5">
        <View pointerEvents="none" aria-hidden className="flex-1">
          <Text weight="semibold" numberOfLines={2}>
            {pack.title}
          </Text>
          <Text variant="footnote" tone="secondary">
            {getPackSummary(pack)}
          </Text>
        </View>
        <PackButton pack={pack} />
      </View>
      <View pointerEvents="none" className="flex-row justify-between px-4 pb-2.5 pt-1">
        {pack.stickers.slice(0, PREVIEW_STICKER_COUNT).map((sticker) => (
          <StickerImage key={sticker.id} sticker={sticker} size="17%" />
        ))}
      </View>
      <Divider />
    </View>
  );
}
