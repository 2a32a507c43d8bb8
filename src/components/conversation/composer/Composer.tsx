import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AttachmentButton } from '@/components/attachments/AttachmentButton';
import { IconButton } from '@/components/ui/IconButton';
import { useComposer } from '@/hooks/conversation/useComposer';

import { ComposerInput } from './ComposerInput';
import { ComposerQuote } from './ComposerQuote';
import { LengthNotice } from './LengthNotice';
import { MentionSuggestions } from './MentionSuggestions';

export function Composer() {
  const { t } = useTranslation();
  const composer = useComposer();
  const { text, replyToId, editedMessageId, changeText } = composer;
  const [cursorIndex, setCursorIndex] = useState(text.length);

  function handleTextChange(newText: string) {
    // The cursor follows the change at once; the input's selection event arrives later.
    setCursorIndex(Math.max(Math.min(cursorIndex, text.length) + newText.length - text.length, 0));
    changeText(newText);
  }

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
      <View className="flex-row items-end gap-1 px-1.5 py-1.5">
        {!editedMessageId && <AttachmentButton />}
        <ComposerInput text={text} onChangeText={handleTextChange} onCursorMove={setCursorIndex} />
        <IconButton
          icon={editedMessageId ? 'checkmark' : 'arrow-up'}
          variant="filled"
          accessibilityLabel={t(editedMessageId ? 'conversation.composer.saveEdit' : 'common.send')}
          isDisabled={!composer.canSubmit}
          isLoading={composer.isSaving}
          onPress={composer.submitText}
        />
      </View>
    </View>
  );
}
