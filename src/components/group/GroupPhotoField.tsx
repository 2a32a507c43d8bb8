import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AVATAR_CROP_SHAPE, PhotoEditor } from '@/components/crop/PhotoEditor';
import { AvatarPhoto } from '@/components/media/AvatarPhoto';
import { LocalImage } from '@/components/media/LocalImage';
import { Icon } from '@/components/ui/Icon';
import { AVATAR_RADIUS_RATIO } from '@/constants/theme';
import type { GroupFormValues } from '@/hooks/groups/useGroupForm';
import type { EditablePhoto } from '@/hooks/media/useUploadMedia';

function PhotoPreview({ photo }: { photo: EditablePhoto }) {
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
  const [isMenuOpen, setIsMenuOpen] = useState(false);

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
          <PhotoPreview photo={photo} />
        </View>
        {photo !== null && (
          <View className="absolute -bottom-1 -right-1 size-8 items-center justify-center rounded-full border-2 border-surface bg-accent-fill">
            <Icon name="camera" size={15} tone="onFill" />
          </View>
        )}
      </Pressable>
      <PhotoEditor
        title={t('groups.form.photo')}
        shape={AVATAR_CROP_SHAPE}
        hasPhoto={photo !== null}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        onChange={onChange}
      />
    </>
  );
}
