import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConnectionBanner } from '@/components/app/ConnectionBanner';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FormField } from '@/components/ui/FormField';
import { FormScreen } from '@/components/ui/FormScreen';
import { Header } from '@/components/ui/Header';
import { HeaderAction } from '@/components/ui/HeaderAction';
import { MAX_GROUP_RULES_LENGTH } from '@/constants/limits.generated';
import { useEditGroupForm } from '@/hooks/groups/useGroupForm';
import type { Group } from '@/services/groups';
import { validateLength } from '@/utils/validation';

import { GroupGate } from './GroupGate';
import { GroupNameField } from './GroupNameField';
import { GroupPhotoField } from './GroupPhotoField';
import { GroupSkeleton } from './GroupSkeleton';

const PHOTO_SIZE = 96;

export function EditGroupScreen() {
  const { t } = useTranslation();
  return (
    <GroupGate title={t('groups.form.editTitle')} skeleton={<GroupSkeleton />} requiresAdmin>
      {(group) => <EditGroupForm group={group} />}
    </GroupGate>
  );
}

function EditGroupForm({ group }: { group: Group }) {
  const { t } = useTranslation();
  const { control, hasChanges, isSubmitting, submit } = useEditGroupForm(group);
  const saveAction = (
    <HeaderAction
      label={t('common.save')}
      isDisabled={!hasChanges}
      isLoading={isSubmitting}
      onPress={submit}
    />
  );

  return (
    <FormScreen
      header={
        <>
          <Header title={t('groups.form.editTitle')} right={saveAction} />
          <ConnectionBanner />
        </>
      }
    >
      <View className="items-center">
        <GroupPhotoField control={control} size={PHOTO_SIZE} />
      </View>
      <GroupNameField control={control} />
      <FormField
        control={control}
        name="rules"
        rules={{ validate: (rules) => validateLength(rules, MAX_GROUP_RULES_LENGTH) }}
        label={t('groups.form.rules')}
        hint={t('groups.form.rulesHint')}
        characterLimit={MAX_GROUP_RULES_LENGTH}
        multiline
      />
      <DiscardGuard hasChanges={hasChanges} title={t('groups.form.discardEditTitle')} />
    </FormScreen>
  );
}
