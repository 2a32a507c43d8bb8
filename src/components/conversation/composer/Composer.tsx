import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AttachmentButton } from '@/components/attachments/AttachmentButton';
import { StickerTrayButton } from '@/components/stickers/StickerTrayButton';
import { IconButton } from '@/components/ui/IconButton';
import { ComposerRow } from '@/components/voice/ComposerRow';
import { useComposer } from '@/hooks/conversation/useComposer';
import type { VoiceRecorder } from '@/hooks/voice/useVoiceRecorder';

import { ComposerInput } from './ComposerInput';
import { ComposerQuote } from './ComposerQuote';
import { LengthNotice } from './LengthNotice';
import { MentionSuggestions } from './MentionSuggestions';

export function Composer({ voiceRecorder }: { voiceRecorder: VoiceRecorder }) {
  const { t } = useTranslation();
  const composer = useComposer();
  const { text, replyToId, editedMessageId, changeText } = composer;
  const [cursorIndex, setCursorIndex] = useState(text.length);

  function handleTextChange(newText: string) {
    // The cursor follows the change at once; the input's selection event arrives later.
    setCursorIndex(Math.max(Math.min(cursorIndex, text.length) + newText.length - text.length, 0));
    changeText(newText);
  }

  const hasText = text !== '' || Boolean(editedMessageId);
  const sendButton = (
    <IconButton
      icon={editedMessageId ? 'checkmark' : 'arrow-up'}
      variant="filled"
      accessibilityLabel={t(editedMessageId ? 'conversation.composer.saveEdit' : 'common.send')}
      isDisabled={!composer.canSubmit}
      isLoading={composer.isSaving}
      onPress={composer.submitText}
    />
  );

  return (
    <View>
      <MentionSuggestions
        text={text}
        cursorIndex={cursorIndex}
        users={composer.mentionableUsers}
        onChangeText={handleTextChange}
      />
      {replyToId && (
        <ComposerQuote mode="reply" messageId={replyToId} onCancel={composer.cancelReply} />
      )}
      {editedMessageId && (
        <ComposerQuote mode="edit" messageId={editedMessageId} onCancel={composer.cancelEdit} />
      )}
      <LengthNotice text={text} isTooLong={composer.isTooLong} />
      <ComposerRow recorder={voiceRecorder} sendButton={hasText && sendButton}>
        {editedMessageId ? <View className="w-0.5" /> : <AttachmentButton />}
        <ComposerInput
          text={text}
          onChangeText={handleTextChange}
          onCursorMove={setCursorIndex}
          trailing={!editedMessageId && <StickerTrayButton />}
        />
      </ComposerRow>
    </View>
  );
}
