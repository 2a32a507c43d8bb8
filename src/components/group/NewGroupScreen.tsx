import { clsx } from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ConnectionBanner } from '@/components/app/ConnectionBanner';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { Header } from '@/components/ui/Header';
import { HeaderAction } from '@/components/ui/HeaderAction';
import { Screen } from '@/components/ui/Screen';
import { useNewGroupForm } from '@/hooks/groups/useGroupForm';

import { FriendPicker } from './FriendPicker';
import { GroupNameField } from './GroupNameField';
import { GroupPhotoField } from './GroupPhotoField';

const PHOTO_SIZE = 72;

export function NewGroupScreen() {
  const { t } = useTranslation();
  const { control, selection, hasChanges, isSubmitting, submit } = useNewGroupForm();
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  // On a small phone, the name row and the keyboard together leave no room for search results.
  const isNameRowHidden = isSearchFocused && isKeyboardVisible;

  function handleCreate() {
    Keyboard.dismiss();
    submit();
  }

  return (
    <Screen edges={['top']}>
      <Header
        title={t('groups.form.newTitle')}
        right={
          <HeaderAction
            label={t('groups.form.create')}
            isLoading={isSubmitting}
            onPress={handleCreate}
          />
        }
      />
      <ConnectionBanner />
      <View
        className={clsx('flex-row items-start gap-4 px-4 pb-3 pt-2', isNameRowHidden && 'hidden')}
      >
        <GroupPhotoField control={control} size={PHOTO_SIZE} />
        <GroupNameField control={control} className="flex-1" />
      </View>
      <FriendPicker selection={selection} onSearchFocusChange={setIsSearchFocused} />
      <DiscardGuard hasChanges={hasChanges} title={t('groups.form.discardNewTitle')} />
    </Screen>
  );
}
