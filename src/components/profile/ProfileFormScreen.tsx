import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FieldError } from '@/components/ui/FieldError';
import { FormField } from '@/components/ui/FormField';
import { FormScreen } from '@/components/ui/FormScreen';
import { Header } from '@/components/ui/Header';
import { HeaderAction } from '@/components/ui/HeaderAction';
import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { Text } from '@/components/ui/Text';
import { MAX_BIO_LENGTH, MAX_DISPLAY_NAME_LENGTH } from '@/constants/limits.generated';
import { useProfileForm } from '@/hooks/profile/useProfileForm';
import { useAccount } from '@/hooks/useAccount';
import type { Account } from '@/services/account';
import { validateDisplayName } from '@/utils/accountRules';
import { getErrorText } from '@/utils/errors';
import { navigateBack } from '@/utils/navigation';
import { validateLength } from '@/utils/validation';

import { ProfileImageFields } from './ProfileImageFields';

function ProfileFormSkeleton() {
  return (
    <SkeletonGroup className="gap-10">
      <Skeleton height={170} radius={16} />
      <Skeleton height={50} radius={12} />
      <Skeleton height={112} radius={12} />
    </SkeletonGroup>
  );
}

function ProfileForm({ account, isSetup }: { account: Account; isSetup: boolean }) {
  const { t } = useTranslation();
  const { control, avatar, background, hasUnsavedChanges, isSaving, saveError, saveProfile } =
    useProfileForm(account);
  const saveLabel = t(isSetup ? 'common.continue' : 'common.save');

  return (
    <>
      {isSetup && (
        <View className="gap-2 pb-2">
          <Text role="heading" variant="largeTitle">
            {t('profile.setupTitle')}
          </Text>
          <Text tone="secondary">{t('profile.setupMessage')}</Text>
        </View>
      )}
      <ProfileImageFields account={account} fields={{ avatar, background }} />
      {!isSetup && (
        <FormField
          control={control}
          name="displayName"
          rules={{ validate: validateDisplayName }}
          label={t('profile.displayName')}
          characterLimit={MAX_DISPLAY_NAME_LENGTH}
          autoCapitalize="words"
          autoComplete="name"
        />
      )}
      <FormField
        control={control}
        name="bio"
        rules={{ validate: (bio) => validateLength(bio, MAX_BIO_LENGTH) }}
        label={t('profile.bio')}
        placeholder={t('profile.bioPlaceholder')}
        characterLimit={MAX_BIO_LENGTH}
        multiline
      />
      <View className="grow justify-end gap-3">
        {saveError && <FieldError message={getErrorText(saveError)} />}
        <Button
          label={saveError ? t('common.retry') : saveLabel}
          isLoading={isSaving}
          onPress={saveProfile}
        />
      </View>
      <DiscardGuard hasChanges={hasUnsavedChanges} title={t('profile.discardTitle')} />
    </>
  );
}

function ProfileFormScreen({ isSetup }: { isSetup: boolean }) {
  const { t } = useTranslation();
  const { loadStatus, loadError, reload, account } = useAccount();
  const header = isSetup ? (
    <Header left={null} right={<HeaderAction label={t('common.skip')} onPress={navigateBack} />} />
  ) : (
    <Header title={t('profile.editProfile')} />
  );

  return (
    <FormScreen header={header}>
      {loadStatus === 'loading' && <ProfileFormSkeleton />}
      {loadStatus === 'error' && <LoadErrorState error={loadError} onRetry={reload} />}
      {account && <ProfileForm account={account} isSetup={isSetup} />}
    </FormScreen>
  );
}

export function ProfileSetupScreen() {
  return <ProfileFormScreen isSetup />;
}

export function EditProfileScreen() {
  return <ProfileFormScreen isSetup={false} />;
}
