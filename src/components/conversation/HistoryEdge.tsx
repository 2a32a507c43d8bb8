import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Spinner } from '@/components/ui/Spinner';
import type { HistoryPaging } from '@/hooks/conversation/useHistoryPaging';

export const HISTORY_EDGE_HEIGHT = 56;

interface HistoryEdgeProps extends HistoryPaging {
  direction: 'older' | 'newer';
  hasMore: boolean;
}

/**
 * The end of the loaded messages: a spinner during a load, or a button after a failed one. It keeps
 * its height after the last page, because removing it would move the rows.
 */
export function HistoryEdge({
  direction,
  hasMore,
  isLoading,
  hasFailed,
  loadPage,
}: HistoryEdgeProps) {
  const { t } = useTranslation();
  return (
    <View className="items-center justify-center" style={{ minHeight: HISTORY_EDGE_HEIGHT }}>
      {hasMore && isLoading && <Spinner />}
      {hasMore && hasFailed && (
        <Button
          label={t(direction === 'older' ? 'conversation.loadOlder' : 'conversation.loadNewer')}
          icon="refresh"
          variant="tinted"
          size="pill"
          onPress={loadPage}
        />
      )}
    </View>
  );
}
