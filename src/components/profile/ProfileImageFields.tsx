import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AVATAR_CROP_SHAPE, PhotoEditor } from '@/components/crop/PhotoEditor';
import { AvatarPhoto } from '@/components/media/AvatarPhoto';
import { LocalImage } from '@/components/media/LocalImage';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import type { EditablePhoto } from '@/hooks/media/useUploadMedia';
import type { Account } from '@/services/account';

import { COVER_ASPECT_RATIO, ProfileCover } from './ProfileCover';

const CROP_SHAPES = {
  avatar: AVATAR_CROP_SHAPE,
  background: { aspectRatio: COVER_ASPECT_RATIO, radiusRatio: 0, maxWidthPixels: 1600 },
};
const IMAGE_NAMES = ['avatar', 'background'] as const;

type ImageName = (typeof IMAGE_NAMES)[number];

interface ProfileImageFieldsProps {
  account: Account;
  fields: Record<ImageName, { value: EditablePhoto; onChange: (image: EditablePhoto) => void }>;
}

function renderAvatarImage(image: EditablePhoto) {
  if (typeof image === 'string') return <AvatarPhoto mediaId={image} />;
  return image && <LocalImage uri={image.uri} />;
}

/** A live preview of the background and the avatar, each of which opens its editor. */
export function ProfileImageFields({ account, fields }: ProfileImageFieldsProps) {
  const { t } = useTranslation();
  const [openEditor, setOpenEditor] = useState<ImageName | null>(null);
  const background = fields.background.value;

  return (
    <View>
      <Pressable
        role="button"
        aria-label={t('profile.images.background.change')}
        onPress={() => setOpenEditor('background')}
        className="overflow-hidden rounded-2xl active:opacity-80"
      >
        <ProfileCover mediaId={typeof background === 'string' ? background : null}>
          {background && typeof background !== 'string' ? (
            <LocalImage uri={background.uri} />
          ) : null}
          <View className="absolute right-3 top-3 size-9 items-center justify-center rounded-full bg-overlay">
            <Icon name="camera-outline" size={20} tone="onMedia" />
          </View>
        </ProfileCover>
      </Pressable>
      <Pressable
        role="button"
        aria-label={t('profile.images.avatar.change')}
        onPress={() => setOpenEditor('avatar')}
        className="-mt-14 self-center rounded-[42px] bg-surface p-1 active:opacity-90"
      >
        <Avatar
          id={account.id}
          name={account.displayName}
          size={100}
          image={renderAvatarImage(fields.avatar.value)}
        />
        <View className="absolute bottom-0 right-0 size-9 items-center justify-center rounded-full border-[3px] border-surface bg-accent-fill">
          <Icon name="camera" size={16} tone="onFill" />
        </View>
      </Pressable>
      {IMAGE_NAMES.map((name) => (
        <PhotoEditor
          key={name}
          title={t(`profile.images.${name}.title`)}
          shape={CROP_SHAPES[name]}
          hasPhoto={fields[name].value !== null}
          isOpen={openEditor === name}
          onClose={() => setOpenEditor(null)}
          onChange={fields[name].onChange}
        />
      ))}
    </View>
  );
}
