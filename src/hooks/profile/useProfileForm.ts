import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';

import { useUploadMedia } from '@/hooks/media/useUploadMedia';
import { useAccountScope } from '@/hooks/useAccountScope';
import type { Account } from '@/services/account';
import type { LocalMedia } from '@/services/media';
import { updateProfile } from '@/services/profiles';
import { ACCOUNT_QUERY_KEY } from '@/store/session';
import { navigateBack } from '@/utils/navigation';

/** The id of the stored image, a new file, or null for none. */
export type ProfileImage = string | LocalMedia | null;

interface ProfileValues {
  displayName: string;
  bio: string;
  avatar: ProfileImage;
  background: ProfileImage;
}

/** The form closes its screen once the profile is saved. A failure keeps every value. */
export function useProfileForm(account: Account) {
  const { http, queryClient } = useAccountScope();
  const { uploadFiles } = useUploadMedia();
  const { control, handleSubmit, formState } = useForm<ProfileValues>({
    defaultValues: {
      displayName: account.displayName,
      bio: account.bio,
      avatar: account.avatarMediaId,
      background: account.backgroundMediaId,
    },
  });

  async function getMediaId(image: ProfileImage): Promise<string | null | undefined> {
    if (typeof image === 'string') return undefined; // Unchanged, so the request omits it.
    return image && (await uploadFiles([image]))[0]?.id;
  }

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
