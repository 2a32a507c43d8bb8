import { useMutation } from '@tanstack/react-query';

import { useUploadMedia } from '@/hooks/media/useUploadMedia';
import { useAccountScope } from '@/hooks/useAccountScope';
import type { LocalMedia } from '@/services/media';
import { createStory, type StoryAudience } from '@/services/stories';
import { invalidateStories } from '@/store/stories';

export function usePublishStory(media: LocalMedia) {
  const { http, queryClient } = useAccountScope();
  const { progress, uploadFiles } = useUploadMedia();
  const { mutate, isPending, isSuccess, error } = useMutation({
    async mutationFn(audience: StoryAudience) {
      const [upload] = await uploadFiles([media]);
      if (upload) await createStory(http, { mediaId: upload.id, audience });
    },
    onSuccess: () => invalidateStories(queryClient),
    meta: { isErrorInline: true },
  });
  return { publishStory: mutate, isPending, isPublished: isSuccess, error, progress };
}
