import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PagedQuery } from '@/hooks/usePagedQuery';

import { Button } from './Button';
import { Spinner } from './Spinner';

/** The footer of a paged list: a spinner while more pages exist, or Retry after a failure. */
export function NextPageFooter({ query }: { query: PagedQuery<unknown> }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <View className="min-h-16 items-center justify-center">
      {query.hasNextPageFailed ? (
        <Button
          label={t('common.retry')}
          icon="refresh"
          variant="tinted"
          size="pill"
          onPress={query.loadNextPage}
        />
      ) : (
        <Spinner />
      )}
    </View>
  );
}
