import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AvatarPhoto } from '@/components/media/AvatarPhoto';
import { LocalImage } from '@/components/media/LocalImage';
import { PickerPermissionNote } from '@/components/media/PickerPermissionNote';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { AVATAR_RADIUS_RATIO } from '@/constants/theme';
import type { GroupFormValues, GroupPhoto } from '@/hooks/groups/useGroupForm';
import { useMediaPicker } from '@/hooks/media/useMediaPicker';
import type { LocalMedia } from '@/services/media';

function PhotoPreview({ photo }: { photo: GroupPhoto }) {
  if (photo === null) return <Icon name="camera-outline" size={28} tone="accent" />;
  return typeof photo === 'string' ? (
    <AvatarPhoto mediaId={photo} />
  ) : (
    <LocalImage uri={photo.uri} />
  );
}

interface GroupPhotoFieldProps {
  control: Control<GroupFormValues>;
  size: number;
}

export function GroupPhotoField({ control, size }: GroupPhotoFieldProps) {
  const { t } = useTranslation();
  const { value: photo, onChange } = useController({ control, name: 'photo' }).field;
  const picker = useMediaPicker();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  async function selectPhoto(pickFiles: () => Promise<LocalMedia[]>) {
    const [file] = await pickFiles();
    if (file) onChange(file);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={t(photo ? 'groups.form.changePhoto' : 'groups.form.addPhoto')}
        onPress={() => setIsMenuOpen(true)}
        className="active:opacity-70"
      >
        <View
          className="items-center justify-center overflow-hidden bg-accent-tint"
          style={{ width: size, height: size, borderRadius: size * AVATAR_RADIUS_RATIO }}
        >
          {picker.isPreparing ? <Spinner tone="accent" /> : <PhotoPreview photo={photo} />}
        </View>
        {photo !== null && (
          <View className="absolute -bottom-1 -right-1 size-8 items-center justify-center rounded-full border-2 border-surface bg-accent-fill">
            <Icon name="camera" size={15} tone="onFill" />
          </View>
        )}
      </Pressable>
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('groups.form.photo')}
        header={<PickerPermissionNote {...picker} className="mx-4 mb-2" />}
        actions={[
          !picker.isCameraDenied && {
            label: t('groups.form.takePhoto'),
            icon: 'camera-outline',
            onPress: () => selectPhoto(picker.captureWithCamera),
          },
          !picker.isGalleryDenied && {
            label: t('groups.form.choosePhoto'),
            icon: 'images-outline',
            onPress: () => selectPhoto(picker.pickFromGallery),
          },
          photo !== null && {
            label: t('groups.form.removePhoto'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => onChange(null),
          },
        ]}
      />
    </>
  );
}
