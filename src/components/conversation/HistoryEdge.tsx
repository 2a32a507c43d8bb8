import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Spinner } from '@/components/ui/Spinner';
import type { HistoryPaging } from '@/hooks/conversation/useHistoryPaging';

interface HistoryEdgeProps extends HistoryPaging {
  direction: 'older' | 'newer';
  hasMore: boolean;
}

/**
 * The end of the loaded messages: a spinner, or a button after a failed load. It keeps its height
 * after the last page, because removing it would move the rows.
 */
export function HistoryEdge({ direction, hasMore, hasFailed, loadPage }: HistoryEdgeProps) {
  const { t } = useTranslation();
  return (
    <View className="min-h-14 items-center justify-center">
      {hasMore && !hasFailed && <Spinner />}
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
