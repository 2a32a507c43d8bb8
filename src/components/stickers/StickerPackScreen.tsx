import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ConnectionBanner } from '@/components/app/ConnectionBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useStorePacks } from '@/hooks/stickers/useStorePacks';
import type { StickerPack } from '@/services/stickers';

import { getPackSummary } from './getPackSummary';
import { PackFooter } from './PackFooter';
import { StickerGridSkeleton } from './StickerGridSkeleton';
import { StickerImage } from './StickerImage';

export function StickerPackScreen() {
  return (
    <Screen>
      <Header />
      <ConnectionBanner />
      <PackContent />
    </Screen>
  );
}

function PackHeadingSkeleton() {
  return (
    <View className="w-full items-center gap-3 pb-4">
      <Skeleton width={96} height={96} radius={24} />
      <Skeleton width={150} height={22} />
      <Skeleton width={110} />
      <Skeleton width="70%" />
    </View>
  );
}

function PackContent() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { isFetching, loadError, reload, packs } = useStorePacks();
  const pack = packs.find((candidate) => candidate.id === id);

  if (pack) return <PackDetail pack={pack} />;
  // The pack can be newer than the cached catalogue.
  if (isFetching) return <StickerGridSkeleton header={<PackHeadingSkeleton />} />;
  if (loadError) return <LoadErrorState error={loadError} onRetry={reload} />;
  return (
    <EmptyState
      artwork="package"
      title={t('stickers.missingPackTitle')}
      message={t('stickers.missingPackMessage')}
      action={{ label: t('stickers.browseStore'), onPress: () => router.replace('/stickers') }}
    />
  );
}

function PackDetail({ pack }: { pack: StickerPack }) {
  const [cover] = pack.stickers;
  return (
    <>
      <ScrollView>
        <View className="items-center gap-1 px-6 pb-4">
          {cover && <StickerImage sticker={cover} size={112} />}
          <Text role="heading" variant="heading" className="text-center">
            {pack.title}
          </Text>
          <Text variant="footnote" tone="secondary">
            {getPackSummary(pack)}
          </Text>
          <Text variant="subhead" className="pt-1 text-center">
            {pack.description}
          </Text>
        </View>
        <View className="flex-row flex-wrap px-3 pb-4">
          {pack.stickers.map((sticker) => (
            <View
              key={sticker.id}
              accessible
              role="img"
              aria-label={sticker.label}
              className="w-1/4 p-1"
            >
              <StickerImage sticker={sticker} size="100%" />
            </View>
          ))}
        </View>
      </ScrollView>
      <PackFooter pack={pack} />
    </>
  );
}
