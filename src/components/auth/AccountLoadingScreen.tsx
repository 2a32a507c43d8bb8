import { Header } from '@/components/ui/Header';
import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import type { LoadState } from '@/hooks/loadState';

/** Stands in for a form that cannot render before the account has loaded. */
export function AccountLoadingScreen({ loadStatus, loadError, reload }: LoadState) {
  return (
    <Screen>
      <Header />
      {loadStatus === 'error' ? (
        <LoadErrorState error={loadError} onRetry={reload} />
      ) : (
        <SkeletonGroup className="gap-5 px-6 pt-4">
          <Skeleton width="60%" height={26} />
          <Skeleton width="85%" />
          <Skeleton height={50} radius={12} />
          <Skeleton height={50} radius={12} />
        </SkeletonGroup>
      )}
    </Screen>
  );
}
