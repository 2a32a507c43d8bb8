import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FormField } from '@/components/ui/FormField';
import { Header } from '@/components/ui/Header';
import { HeaderAction } from '@/components/ui/HeaderAction';
import { Screen } from '@/components/ui/Screen';
import { useComposePost } from '@/hooks/feed/useComposePost';
import { useMediaPicker } from '@/hooks/media/useMediaPicker';
import { findWebUrl } from '@/utils/links';
import { navigateBack } from '@/utils/navigation';

import { ComposeAuthor } from './ComposeAuthor';
import { ComposeLinkPreview } from './ComposeLinkPreview';
import { ComposePhotos } from './ComposePhotos';
import { ComposeProgress } from './ComposeProgress';
import { ComposeTextInput } from './ComposeTextInput';
import { ComposeToolbar } from './ComposeToolbar';

export function ComposePostScreen() {
  const { t } = useTranslation();
  const form = useComposePost();
  const picker = useMediaPicker();
  const [hasLinkField, setHasLinkField] = useState(false);
  const { control, draft, linkUrl, isPosting, isPosted } = form;

  // This waits for the render that turns the discard guard off.
  useEffect(() => {
    if (isPosted) navigateBack();
  }, [isPosted]);

  function handleRemoveLink() {
    form.removeLink();
    setHasLinkField(false);
  }

  return (
    <Screen>
      <Header
        title={t('feed.newPost')}
        left={<HeaderAction label={t('common.cancel')} onPress={navigateBack} />}
        right={
          <Button
            label={t('feed.publish')}
            size="pill"
            isDisabled={!form.hasContent || picker.isPreparing || isPosted}
            isLoading={isPosting}
            onPress={form.submitPost}
            className="me-3"
          />
        }
      />
      {isPosting && <ComposeProgress uploadProgress={form.uploadProgress} />}
      {form.errorText && (
        <Banner
          variant="danger"
          text={form.errorText}
          action={{ label: t('common.retry'), onPress: form.submitPost }}
        />
      )}
      <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
        <View pointerEvents={isPosting ? 'none' : 'auto'} className="flex-1">
          <ScrollView keyboardShouldPersistTaps="handled">
            <View className="gap-3 px-4 pb-4 pt-2">
              <ComposeAuthor />
              <ComposeTextInput control={control} isEditable={!isPosting} />
              {hasLinkField && (
                <FormField
                  control={control}
                  name="link"
                  rules={{
                    validate: (link) =>
                      !link.trim() || findWebUrl(link) !== undefined || t('feed.linkInvalid'),
                  }}
                  label={t('feed.linkLabel')}
                  placeholder={t('feed.linkPlaceholder')}
                  keyboardType="url"
                  autoCapitalize="none"
                  autoCorrect={false}
                  autoFocus
                  editable={!isPosting}
                />
              )}
              {linkUrl && <ComposeLinkPreview url={linkUrl} onRemove={handleRemoveLink} />}
              <ComposePhotos photos={draft.photos} onRemove={form.removePhoto} />
            </View>
          </ScrollView>
          <ComposeToolbar
            draft={draft}
            picker={picker}
            onAddPhotos={form.addPhotos}
            canAddLink={!hasLinkField}
            onAddLink={() => setHasLinkField(true)}
          />
        </View>
      </KeyboardAvoidingView>
      <DiscardGuard hasChanges={form.hasContent && !isPosted} title={t('feed.discardPostTitle')} />
    </Screen>
  );
}
