import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { usePackActions } from '@/hooks/stickers/usePackActions';
import { usePackStatus } from '@/hooks/stickers/usePackStatus';
import type { StickerPack } from '@/services/stickers';

const NOTES = {
  added: { icon: 'checkmark-circle', tone: 'online', textKey: 'stickers.ownedNote' },
  processing: { icon: 'time-outline', tone: 'secondary', textKey: 'stickers.processingNote' },
  unavailable: { icon: 'bag-outline', tone: 'secondary', textKey: 'stickers.unavailableNote' },
} as const;

export function PackFooter({ pack }: { pack: StickerPack }) {
  return (
    <View>
      <Divider />
      <View className="px-4 pb-2 pt-3">
        <PackAction pack={pack} />
      </View>
    </View>
  );
}

function PackAction({ pack }: { pack: StickerPack }) {
  const { t } = useTranslation();
  const status = usePackStatus(pack);
  const { isPending, acquirePack, removePack } = usePackActions(pack);

  if (status === 'get' || status === 'buy') {
    const label = t(`stickers.${status}Pack`, { price: pack.priceLabel });
    return <Button label={label} isLoading={isPending} onPress={acquirePack} />;
  }
  if (!pack.premium) {
    const label = t('stickers.removePack');
    return <Button variant="tinted" label={label} isLoading={isPending} onPress={removePack} />;
  }
  const { icon, tone, textKey } = NOTES[status];
  return (
    <View role="status" className="min-h-[50px] flex-row items-center justify-center gap-2">
      <Icon name={icon} tone={tone} />
      <Text variant="subhead" tone="secondary" className="shrink">
        {t(textKey)}
      </Text>
    </View>
  );
}
