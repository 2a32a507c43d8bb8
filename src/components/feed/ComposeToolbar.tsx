import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PickerPermissionNote } from '@/components/media/PickerPermissionNote';
import { CharacterCounter } from '@/components/ui/CharacterCounter';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_POST_LENGTH, MAX_POST_PHOTO_COUNT } from '@/constants/limits.generated';
import type { PostDraft } from '@/hooks/feed/useComposePost';
import type { MediaPicker } from '@/hooks/media/useMediaPicker';
import type { LocalMedia } from '@/services/media';

interface ComposeToolbarProps {
  draft: PostDraft;
  picker: MediaPicker;
  onAddPhotos: (photos: LocalMedia[]) => void;
  canAddLink: boolean;
  onAddLink: () => void;
}

export function ComposeToolbar({
  draft,
  picker,
  onAddPhotos,
  canAddLink,
  onAddLink,
}: ComposeToolbarProps) {
  const { t } = useTranslation();
  const { isCameraDenied, isGalleryDenied, isPreparing } = picker;
  const selectionLimit = MAX_POST_PHOTO_COUNT - draft.photos.length;

  return (
    <View>
      <PickerPermissionNote
        isCameraDenied={isCameraDenied}
        isGalleryDenied={isGalleryDenied}
        className="mx-4 mb-3"
      />
      <Divider />
      <View className="flex-row items-center gap-1 py-1 pe-4 ps-2">
        <IconButton
          icon="images-outline"
          accessibilityLabel={t('feed.addPhotos')}
          isDisabled={selectionLimit === 0 || isGalleryDenied}
          isLoading={isPreparing}
          onPress={() => void picker.pickFromGallery({ selectionLimit }).then(onAddPhotos)}
        />
        <IconButton
          icon="camera-outline"
          accessibilityLabel={t('feed.takePhoto')}
          isDisabled={selectionLimit === 0 || isCameraDenied || isPreparing}
          onPress={() => void picker.captureWithCamera().then(onAddPhotos)}
        />
        <IconButton
          icon="link-outline"
          accessibilityLabel={t('feed.addLink')}
          isDisabled={!canAddLink}
          onPress={onAddLink}
        />
        <View className="flex-1 items-end">
          <CharacterCounter text={draft.text.trim()} limit={MAX_POST_LENGTH} />
        </View>
      </View>
    </View>
  );
}
