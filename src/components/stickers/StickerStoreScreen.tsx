import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '@/components/app/ConnectionBanner';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { HeaderAction } from '@/components/ui/HeaderAction';
import { PageList } from '@/components/ui/PageList';
import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { Screen } from '@/components/ui/Screen';
import { useRestorePurchases } from '@/hooks/stickers/useRestorePurchases';
import { useStorePacks } from '@/hooks/stickers/useStorePacks';
import { useAccountScope } from '@/hooks/useAccountScope';

import { FeaturedPack } from './FeaturedPack';
import { PackRow } from './PackRow';
import { StoreSkeleton } from './StoreSkeleton';

export function StickerStoreScreen() {
  const { t } = useTranslation();
  const { billing } = useAccountScope().adapters;
  const { isRestoring, restorePurchases } = useRestorePurchases();

  return (
    <Screen edges={['top']}>
      <Header
        title={t('stickers.storeTitle')}
        right={
          billing.isAvailable && (
            <HeaderAction
              label={t('stickers.restore')}
              isLoading={isRestoring}
              onPress={restorePurchases}
            />
          )
        }
      />
      <ConnectionBanner />
      {!billing.isAvailable && <Banner variant="info" text={t('stickers.unavailableNote')} />}
      <PackList />
    </Screen>
  );
}

function PackList() {
  const { t } = useTranslation();
  const { loadStatus, loadError, reload, packs } = useStorePacks();

  if (loadStatus === 'loading') return <StoreSkeleton />;
  if (loadStatus === 'error') return <LoadErrorState error={loadError} onRetry={reload} />;
  if (packs.length === 0) {
    return (
      <EmptyState
        artwork="store"
        title={t('stickers.emptyStoreTitle')}
        message={t('stickers.emptyStoreMessage')}
      />
    );
  }
  return (
    <PageList
      data={packs}
      keyExtractor={(pack) => pack.id}
      estimatedItemSize={130}
      renderItem={({ item }) =>
        item.isFeatured ? <FeaturedPack pack={item} /> : <PackRow pack={item} />
      }
    />
  );
}
