import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';

import { useUploadMedia, type EditablePhoto } from '@/hooks/media/useUploadMedia';
import { useAccountScope } from '@/hooks/useAccountScope';
import type { Account } from '@/services/account';
import { updateProfile } from '@/services/profiles';
import { ACCOUNT_QUERY_KEY } from '@/store/session';
import { navigateBack } from '@/utils/navigation';

interface ProfileValues {
  displayName: string;
  bio: string;
  avatar: EditablePhoto;
  background: EditablePhoto;
}

/** The form closes its screen once the profile is saved. A failure keeps every value. */
export function useProfileForm(account: Account) {
  const { http, queryClient } = useAccountScope();
  const { uploadPhoto } = useUploadMedia();
  const { control, handleSubmit, formState } = useForm<ProfileValues>({
    defaultValues: {
      displayName: account.displayName,
      bio: account.bio,
      avatar: account.avatarMediaId,
      background: account.backgroundMediaId,
    },
  });

  // The request omits an unchanged photo.
  const getMediaId = (photo: EditablePhoto) =>
    typeof photo === 'string' ? undefined : uploadPhoto(photo);

  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: async ({ displayName, bio, avatar, background }: ProfileValues) =>
      updateProfile(http, {
        displayName,
        bio,
        avatarMediaId: await getMediaId(avatar),
        backgroundMediaId: await getMediaId(background),
      }),
    onSuccess: (newAccount) => queryClient.setQueryData(ACCOUNT_QUERY_KEY, newAccount),
    meta: { isErrorInline: true },
  });

  useEffect(() => {
    if (isSuccess) navigateBack();
  }, [isSuccess]);

  return {
    control,
    avatar: useController({ control, name: 'avatar' }).field,
    background: useController({ control, name: 'background' }).field,
    hasUnsavedChanges: formState.isDirty && !isSuccess,
    isSaving: isPending,
    saveError: error,
    saveProfile: () => void handleSubmit((values) => mutate(values))(),
  };
}
