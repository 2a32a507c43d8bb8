import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { CharacterCounter } from '@/components/ui/CharacterCounter';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { TextInput, type TextInputHandle } from '@/components/ui/TextInput';
import { MAX_COMMENT_LENGTH } from '@/constants/limits.generated';
import { useCommentForm } from '@/hooks/feed/useComments';

interface CommentComposerProps {
  postId: string;
  inputRef: Ref<TextInputHandle>;
  onSent: () => void;
}

export function CommentComposer({ postId, inputRef, onSent }: CommentComposerProps) {
  const { t } = useTranslation();
  const form = useCommentForm(postId, onSent);
  return (
    <View>
      {form.errorText ? <Banner variant="danger" text={form.errorText} /> : <Divider />}
      <View className="flex-row items-end gap-1.5 py-2 pe-2.5 ps-4">
        <View className="min-h-11 flex-1 justify-center rounded-[22px] bg-input px-4">
          <TextInput
            ref={inputRef}
            accessibilityLabel={t('feed.commentLabel')}
            placeholder={t('feed.commentPlaceholder')}
            value={form.text}
            onChangeText={form.setText}
            multiline
            className="max-h-32 px-0 py-2.5"
          />
        </View>
        <View className="items-center">
          <CharacterCounter text={form.text.trim()} limit={MAX_COMMENT_LENGTH} />
          <IconButton
            icon="arrow-up"
            variant="filled"
            accessibilityLabel={t('common.send')}
            isDisabled={!form.canSend}
            isLoading={form.isSending}
            onPress={form.sendComment}
          />
        </View>
      </View>
      <DiscardGuard hasChanges={form.hasText} title={t('feed.discardCommentTitle')} />
    </View>
  );
}
