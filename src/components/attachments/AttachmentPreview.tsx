import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FullScreenModal } from '@/components/media/FullScreenModal';
import { LocalImage } from '@/components/media/LocalImage';
import { VideoPlayer } from '@/components/media/VideoPlayer';
import { CharacterCounter } from '@/components/ui/CharacterCounter';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TextInput } from '@/components/ui/TextInput';
import { MAX_MESSAGE_LENGTH } from '@/constants/limits.generated';
import type { AttachmentDraft } from '@/hooks/attachments/useAttachmentDrafts';
import { showToast } from '@/store/toast';
import { validateLength } from '@/utils/validation';

import { DraftStrip } from './DraftStrip';

interface AttachmentPreviewProps {
  /** At least one. An empty list passed to `onChange` closes the preview. */
  drafts: AttachmentDraft[];
  isSending: boolean;
  onChange: (drafts: AttachmentDraft[]) => void;
  onSend: () => void;
}

/** Shows the picked photos and videos before they are sent, each with its own caption. */
export function AttachmentPreview({ drafts, isSending, onChange, onSend }: AttachmentPreviewProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [requestedIndex, setRequestedIndex] = useState(0);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const index = Math.min(requestedIndex, drafts.length - 1);
  const draft = drafts[index]!;
  const { media, caption } = draft;
  const title =
    drafts.length > 1
      ? t('media.position', { position: index + 1, itemCount: drafts.length })
      : t(media.kind === 'video' ? 'media.video' : 'media.photo');

  function handleClose() {
    if (drafts.some((other) => other.caption.trim())) setIsConfirmingDiscard(true);
    else onChange([]);
  }

  function handleCaptionChange(text: string) {
    onChange(drafts.map((other) => (other === draft ? { media, caption: text } : other)));
  }

  function handleSend() {
    const errors = drafts.map((other) => validateLength(other.caption, MAX_MESSAGE_LENGTH));
    const errorText = errors.find(Boolean);
    if (!errorText) return onSend();
    setRequestedIndex(errors.indexOf(errorText));
    showToast(errorText);
  }

  return (
    <FullScreenModal accessibilityLabel={t('media.preview.title')} onClose={handleClose}>
      <Screen background="media" edges={['top']}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={{ flex: 1 }}
        >
          <Header
            title={title}
            left={
              <IconButton
                icon="close"
                tone="onMedia"
                iconSize={26}
                accessibilityLabel={t('common.close')}
                onPress={handleClose}
              />
            }
            right={
              drafts.length > 1 && (
                <IconButton
                  icon="trash-outline"
                  tone="onMedia"
                  iconSize={22}
                  accessibilityLabel={t('common.remove')}
                  onPress={() => onChange(drafts.filter((other) => other !== draft))}
                />
              )
            }
          />
          <View key={media.uri} className="flex-1 overflow-hidden">
            {media.kind === 'video' ? (
              <VideoPlayer uri={media.uri} />
            ) : (
              <Pressable accessible={false} onPress={Keyboard.dismiss} className="flex-1">
                <LocalImage uri={media.uri} contentFit="contain" />
              </Pressable>
            )}
          </View>
          {drafts.length > 1 && (
            <DraftStrip drafts={drafts} selectedIndex={index} onSelectIndex={setRequestedIndex} />
          )}
          <View
            className="flex-row items-end gap-2 px-3 pt-3"
            style={{ paddingBottom: insets.bottom + 8 }}
          >
            <View className="min-h-11 flex-1 justify-center rounded-3xl bg-input px-4">
              <TextInput
                multiline
                value={caption}
                onChangeText={handleCaptionChange}
                placeholder={t('media.preview.caption')}
                accessibilityLabel={t('media.preview.caption')}
                className="max-h-28 py-2.5"
              />
              <CharacterCounter text={caption} limit={MAX_MESSAGE_LENGTH} />
            </View>
            <IconButton
              icon="arrow-up"
              variant="filled"
              accessibilityLabel={t('media.preview.send', { count: drafts.length })}
              isLoading={isSending}
              onPress={handleSend}
            />
          </View>
        </KeyboardAvoidingView>
      </Screen>
      <ConfirmSheet
        isOpen={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        onConfirm={() => onChange([])}
        title={t('media.preview.discardTitle')}
        message={t('media.preview.discardMessage')}
        confirmLabel={t('common.discard')}
        isDestructive
      />
    </FullScreenModal>
  );
}
