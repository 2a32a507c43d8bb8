import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_COMMENT_LENGTH } from '@/constants/limits.generated';
import { useAccountScope } from '@/hooks/useAccountScope';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useRequestId } from '@/hooks/useRequestId';
import { createComment, deleteComment, fetchComments, type Comment } from '@/services/posts';
import { prependPagedItem, removePagedItem } from '@/store/pagedCache';
import { postKeys, refreshPost } from '@/store/posts';
import { getErrorText } from '@/utils/errors';
import { triggerHaptic } from '@/utils/haptics';
import { exceedsLengthLimit } from '@/utils/validation';

export function useComments(postId: string) {
  const { http } = useAccountScope();
  return usePagedQuery({
    queryKey: postKeys.comments(postId),
    fetchPage: (cursor) => fetchComments(http, postId, cursor),
  });
}

export function useCommentForm(postId: string, onSent: () => void) {
  const { t } = useTranslation();
  const scope = useAccountScope();
  const [text, setText] = useState('');
  const { getRequestId, resetRequestId } = useRequestId();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (sentText: string) =>
      createComment(scope.http, postId, { id: getRequestId(sentText), text: sentText }),
    onSuccess(comment, sentText) {
      resetRequestId();
      // Text that was typed during the request stays in the input.
      setText((currentText) => currentText.replace(sentText, '').trimStart());
      prependPagedItem(scope.queryClient, postKeys.comments(postId), comment);
      void refreshPost(scope, postId);
      onSent();
    },
    meta: { isErrorInline: true },
  });
  const body = text.trim();

  return {
    text,
    setText,
    hasText: body !== '',
    canSend: body !== '' && !exceedsLengthLimit(body, MAX_COMMENT_LENGTH),
    isSending: isPending,
    errorText: error && t('feed.commentFailed', { reason: getErrorText(error) }),
    sendComment() {
      triggerHaptic();
      mutate(text);
    },
  };
}

export function useDeleteComment({ id, postId }: Comment): () => void {
  const scope = useAccountScope();
  const { mutate } = useMutation({
    mutationFn: () => deleteComment(scope.http, id),
    onSuccess() {
      removePagedItem(scope.queryClient, postKeys.comments(postId), id);
      void refreshPost(scope, postId);
    },
  });
  return () => mutate();
}
