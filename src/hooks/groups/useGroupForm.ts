import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { useUploadMedia, type EditablePhoto } from '@/hooks/media/useUploadMedia';
import { useAccountScope } from '@/hooks/useAccountScope';
import { useRequestId } from '@/hooks/useRequestId';
import { createConversation } from '@/services/conversations';
import { updateGroup, type Group, type GroupUpdate } from '@/services/groups';
import { navigateBack } from '@/utils/navigation';

import { useFriendSelection } from './useFriendSelection';

export interface GroupFormValues {
  name: string;
  rules: string;
  photo: EditablePhoto;
}

export function useNewGroupForm() {
  const { http, chats, userId } = useAccountScope();
  const { uploadPhoto } = useUploadMedia();
  const { getRequestId } = useRequestId();
  const selection = useFriendSelection([userId]);
  const { control, handleSubmit, formState } = useForm<GroupFormValues>({
    defaultValues: { name: '', rules: '', photo: null },
  });
  const {
    mutate,
    isPending,
    data: createdGroup,
  } = useMutation({
    async mutationFn({ name, photo }: GroupFormValues) {
      const photoMediaId = await uploadPhoto(photo);
      const content = { name, photoMediaId, memberIds: selection.selectedIds };
      return createConversation(http, { id: getRequestId(content), type: 'group', ...content });
    },
    onSuccess: (group) => chats.synchronizer.addConversation(group),
  });

  // An effect runs after the render that turns the discard guard off.
  useEffect(() => {
    if (createdGroup) router.replace(`/chat/${createdGroup.id}`);
  }, [createdGroup]);

  return {
    control,
    selection,
    hasChanges: (formState.isDirty || selection.selectedIds.length > 0) && !createdGroup,
    isSubmitting: isPending,
    submit: () => void handleSubmit((values) => mutate(values))(),
  };
}

export function useEditGroupForm(group: Group) {
  const { http, chats } = useAccountScope();
  const { uploadPhoto } = useUploadMedia();
  const { control, handleSubmit, formState } = useForm<GroupFormValues>({
    defaultValues: { name: group.name ?? '', rules: group.rules ?? '', photo: group.photoMediaId },
  });
  const { isDirty, defaultValues } = formState;
  const { mutate, isPending, isSuccess } = useMutation({
    // Only edited fields are sent, so that another admin's change to the others is kept.
    async mutationFn({ name, rules, photo }: GroupFormValues) {
      const update: GroupUpdate = {};
      if (name !== defaultValues?.name) update.name = name;
      if (rules !== defaultValues?.rules) update.rules = rules;
      if (photo !== defaultValues?.photo) update.photoMediaId = await uploadPhoto(photo);
      await chats.synchronizer.changeConversation(group.id, () =>
        updateGroup(http, group.id, update),
      );
    },
  });

  // An effect runs after the render that turns the discard guard off.
  useEffect(() => {
    if (isSuccess) navigateBack();
  }, [isSuccess]);

  return {
    control,
    hasChanges: isDirty && !isSuccess,
    isSubmitting: isPending,
    submit: () => void handleSubmit((values) => mutate(values))(),
  };
}
