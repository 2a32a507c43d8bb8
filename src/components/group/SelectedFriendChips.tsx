import { useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { UserAvatar } from '@/components/user/UserAvatar';
import type { UserSummary } from '@/services/users';

interface SelectedFriendChipsProps {
  users: UserSummary[];
  onRemove: (user: UserSummary) => void;
}

export function SelectedFriendChips({ users, onRemove }: SelectedFriendChipsProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  if (users.length === 0) return null;

  return (
    <View>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4"
        onContentSizeChange={() => scrollViewRef.current?.scrollToEnd()}
      >
        {users.map((user) => (
          <Chip
            key={user.id}
            variant="removable"
            label={user.displayName}
            leading={<UserAvatar user={user} size={24} />}
            onPress={() => onRemove(user)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
