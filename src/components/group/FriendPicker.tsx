import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { EmptyState } from '@/components/ui/EmptyState';
import { PageList } from '@/components/ui/PageList';
import { ListRow } from '@/components/ui/ListRow';
import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { UserListSkeleton } from '@/components/ui/UserListSkeleton';
import { UserAvatar } from '@/components/user/UserAvatar';
import type { FriendSelection } from '@/hooks/groups/useFriendSelection';
import type { UserSummary } from '@/services/users';
import { matchesUser } from '@/utils/search';

import { NoMatchState } from './NoMatchState';
import { SelectedFriendChips } from './SelectedFriendChips';

interface FriendPickerProps {
  selection: FriendSelection;
  onSearchFocusChange?: (isFocused: boolean) => void;
}

export function FriendPicker({ selection, onSearchFocusChange }: FriendPickerProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { friends, memberIds, selectedIds } = selection;
  const matches = friends.filter((friend) => matchesUser(friend, query));
  const addableFirst = [
    ...matches.filter(({ id }) => !memberIds.includes(id)),
    ...matches.filter(({ id }) => memberIds.includes(id)),
  ];

  function handleToggle(user: UserSummary) {
    selection.toggleUser(user.id);
    setQuery('');
  }

  function renderFriend(user: UserSummary) {
    const isMember = memberIds.includes(user.id);
    const handleText = user.handle && `@${user.handle}`;
    return (
      <ListRow
        title={user.displayName}
        subtitle={isMember ? t('groups.picker.alreadyMember') : handleText}
        avatar={<UserAvatar user={user} />}
        isChecked={isMember || selectedIds.includes(user.id)}
        isDisabled={isMember}
        onPress={() => handleToggle(user)}
      />
    );
  }

  if (selection.loadStatus === 'loading') return <UserListSkeleton />;
  if (selection.loadStatus === 'error') {
    return <LoadErrorState error={selection.loadError} onRetry={selection.reload} />;
  }
  if (friends.length === 0) {
    return (
      <ScrollView contentContainerClassName="grow">
        <EmptyState
          artwork="friends"
          title={t('groups.picker.noFriendsTitle')}
          message={t('groups.picker.noFriendsMessage')}
          action={{
            label: t('friends.findFriends'),
            variant: 'tinted',
            onPress: () => router.navigate('/friends?tab=find'),
          }}
        />
      </ScrollView>
    );
  }
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
      <SearchField
        value={query}
        onChangeText={setQuery}
        onFocus={() => onSearchFocusChange?.(true)}
        onBlur={() => onSearchFocusChange?.(false)}
        placeholder={t('groups.picker.search')}
        className="mx-4"
      />
      <SelectedFriendChips users={selection.selectedUsers} onRemove={handleToggle} />
      <View className="flex-row justify-between gap-3 px-4 pb-1 pt-2">
        <Text role="heading" variant="footnote" weight="semibold" tone="secondary">
          {t('groups.picker.heading')}
        </Text>
        <Text variant="footnote" tone="secondary">
          {t('groups.picker.selectedCount', { count: selectedIds.length })}
        </Text>
      </View>
      <PageList
        data={addableFirst}
        extraData={selection}
        keyExtractor={(friend) => friend.id}
        renderItem={({ item }) => renderFriend(item)}
        ListEmptyComponent={<NoMatchState query={query} />}
      />
    </KeyboardAvoidingView>
  );
}
