import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { IconButton } from '@/components/ui/IconButton';
import { TextInput } from '@/components/ui/TextInput';
import { MAX_MESSAGE_LENGTH } from '@/constants/limits.generated';
import { useStoryActions } from '@/hooks/stories/useStoryActions';
import type { Story } from '@/services/stories';
import { showToast } from '@/store/toast';
import { getFirstName } from '@/utils/messageText';
import { exceedsLengthLimit } from '@/utils/validation';

interface StoryReplyFieldProps {
  story: Story;
  /** Reports whether the field has the focus or unsent text. */
  onActiveChange: (isActive: boolean) => void;
}

export function StoryReplyField({ story, onActiveChange }: StoryReplyFieldProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { reply } = useStoryActions(story);
  const [text, setText] = useState('');
  const body = text.trim();
  const placeholder = t('stories.replyTo', { name: getFirstName(story.author.displayName) });

  function handleSend() {
    if (!body || reply.isPending) return;
    if (exceedsLengthLimit(body, MAX_MESSAGE_LENGTH)) {
      showToast(t('stories.replyTooLong', { limit: MAX_MESSAGE_LENGTH }));
      return;
    }
    reply.mutate(body, {
      onSuccess() {
        setText('');
        Keyboard.dismiss();
        onActiveChange(false);
      },
    });
  }

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View className="flex-row items-center gap-2 bg-media px-4 py-3">
        <TextInput
          value={text}
          onChangeText={setText}
          onFocus={() => onActiveChange(true)}
          onBlur={() => onActiveChange(body !== '')}
          onSubmitEditing={handleSend}
          returnKeyType="send"
          placeholder={placeholder}
          accessibilityLabel={placeholder}
          className="min-h-12 flex-1 rounded-3xl border border-media-track px-4"
        />
        {body !== '' && (
          <IconButton
            icon="arrow-up"
            variant="filled"
            accessibilityLabel={t('common.send')}
            isLoading={reply.isPending}
            onPress={handleSend}
          />
        )}
      </View>
      <DiscardGuard hasChanges={body !== ''} title={t('stories.discardReplyTitle')} />
    </KeyboardStickyView>
  );
}
