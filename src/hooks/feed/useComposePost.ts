import { useMutation } from '@tanstack/react-query';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUploadMedia } from '@/hooks/media/useUploadMedia';
import { useAccountScope } from '@/hooks/useAccountScope';
import { useRequestId } from '@/hooks/useRequestId';
import { ApiError } from '@/services/http';
import type { LocalMedia } from '@/services/media';
import { createPost } from '@/services/posts';
import { addCachedPost } from '@/store/posts';
import { showToast } from '@/store/toast';
import { getErrorText } from '@/utils/errors';
import { triggerHaptic } from '@/utils/haptics';
import { findWebUrl } from '@/utils/links';

export interface PostDraft {
  text: string;
  photos: LocalMedia[];
  /** The content of the link field, which replaces the first link in `text`. */
  link: string;
  /** A link in `text` whose preview the user has removed. */
  dismissedUrl: string;
}

const EMPTY_DRAFT: PostDraft = { text: '', photos: [], link: '', dismissedUrl: '' };

function getLinkUrl({ text, link, dismissedUrl }: PostDraft): string | undefined {
  if (link.trim()) return findWebUrl(link);
  const url = findWebUrl(text);
  return url === dismissedUrl ? undefined : url;
}

export function useComposePost() {
  const { t } = useTranslation();
  const { http, queryClient } = useAccountScope();
  const { control, handleSubmit, getValues, setValue } = useForm({ defaultValues: EMPTY_DRAFT });
  const draft = useWatch({ control, compute: (values: PostDraft) => values });
  const { progress, uploadFiles } = useUploadMedia();
  const { getRequestId } = useRequestId();

  const { mutate, isPending, isSuccess, error } = useMutation({
    async mutationFn(values: PostDraft) {
      const uploads = await uploadFiles(values.photos);
      const content = {
        text: values.text,
        mediaIds: uploads.map((media) => media.id),
        linkUrl: getLinkUrl(values),
      };
      return createPost(http, { id: getRequestId(content), ...content });
    },
    onSuccess(post) {
      addCachedPost(queryClient, post);
      triggerHaptic('success');
      showToast(t('feed.posted'));
    },
    meta: { isErrorInline: true },
  });
  const isLinkRefused = error instanceof ApiError && error.field === 'linkUrl';
  const errorReason = isLinkRefused ? t('feed.linkInvalid') : getErrorText(error);

  return {
    control,
    draft,
    linkUrl: getLinkUrl(draft),
    hasContent: draft.text.trim() !== '' || draft.link.trim() !== '' || draft.photos.length > 0,
    isPosting: isPending,
    isPosted: isSuccess,
    uploadProgress: progress,
    errorText: error && t('feed.postFailed', { reason: errorReason }),
    addPhotos: (photos: LocalMedia[]) => setValue('photos', [...getValues('photos'), ...photos]),
    removePhoto: (index: number) =>
      setValue(
        'photos',
        draft.photos.filter((_, position) => position !== index),
      ),
    removeLink() {
      setValue('link', '');
      setValue('dismissedUrl', findWebUrl(draft.text) ?? '');
    },
    submitPost: () => void handleSubmit((values) => mutate(values))(),
  };
}
