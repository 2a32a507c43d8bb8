import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Spinner } from '@/components/ui/Spinner';
import type { HistoryPaging } from '@/hooks/conversation/useHistoryPaging';

interface HistoryEdgeProps extends HistoryPaging {
  direction: 'older' | 'newer';
}

/** The end of the loaded messages: a spinner, or a button after a failed load. */
export function HistoryEdge({ direction, hasFailed, loadPage }: HistoryEdgeProps) {
  const { t } = useTranslation();
  return (
    <View className="min-h-14 items-center justify-center">
      {hasFailed ? (
        <Button
          label={t(direction === 'older' ? 'conversation.loadOlder' : 'conversation.loadNewer')}
          icon="refresh"
          variant="tinted"
          size="pill"
          onPress={loadPage}
        />
      ) : (
        <Spinner />
      )}
    </View>
  );
}
