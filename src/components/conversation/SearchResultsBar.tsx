import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useConversationSearch } from '@/hooks/conversation/useConversationSearch';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { hasErrorCode } from '@/services/http';

/** Replaces the composer during a search: the position among the results, and the steps. */
export function SearchResultsBar() {
  const { t } = useTranslation();
  const search = useConversationSearch();
  const { loadStatus, loadError, items, hasNextPage, reload } = search.results;

  function getStatusText(): string {
    if (!search.hasQuery) return t('conversation.search.prompt');
    if (loadStatus === 'loading') return t('conversation.search.searching');
    if (loadStatus === 'error') {
      return t(`chats.search.${hasErrorCode(loadError, 'network') ? 'offline' : 'failed'}`);
    }
    if (items.length === 0) return t('chats.search.noResultsTitle');
    return t(`conversation.search.${hasNextPage ? 'positionWithMore' : 'position'}`, {
      position: search.position,
      count: items.length,
    });
  }

  const statusText = getStatusText();
  useAnnouncement(statusText);

  return (
    <View className="min-h-14 flex-row items-center pe-1 ps-4">
      <Text role="status" variant="subhead" tone="secondary" className="flex-1">
        {statusText}
      </Text>
      {loadStatus === 'error' ? (
        <Button label={t('common.retry')} variant="text" size="medium" onPress={reload} />
      ) : (
        <>
          <IconButton
            icon="chevron-up"
            accessibilityLabel={t('conversation.search.older')}
            isDisabled={!search.hasOlderResult}
            onPress={search.selectOlderResult}
          />
          <IconButton
            icon="chevron-down"
            accessibilityLabel={t('conversation.search.newer')}
            isDisabled={!search.hasNewerResult}
            onPress={search.selectNewerResult}
          />
        </>
      )}
    </View>
  );
}
