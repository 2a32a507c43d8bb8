import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SearchField } from '@/components/ui/SearchField';
import { useConversationView, useViewState } from '@/hooks/conversation/useConversationView';

export function SearchHeader() {
  const { t } = useTranslation();
  const { viewStore } = useConversationView();
  const searchText = useViewState((state) => state.searchText ?? '');

  return (
    <View className="min-h-14 flex-row items-center pe-1 ps-4">
      <SearchField
        autoFocus
        placeholder={t('conversation.searchChat')}
        value={searchText}
        onChangeText={(text) => viewStore.setState({ searchText: text })}
        className="flex-1"
      />
      <Button
        label={t('common.cancel')}
        variant="text"
        size="medium"
        onPress={() => viewStore.setState({ searchText: null })}
      />
    </View>
  );
}
