import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerPermissionNote } from '@/components/media/PickerPermissionNote';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { AVATAR_RADIUS_RATIO } from '@/constants/theme';
import { useMediaPicker } from '@/hooks/media/useMediaPicker';
import type { LocalMedia } from '@/services/media';

import { CropModal, type CropShape } from './CropModal';

export const AVATAR_CROP_SHAPE: CropShape = {
  aspectRatio: 1,
  radiusRatio: AVATAR_RADIUS_RATIO,
  maxWidthPixels: 720,
};

interface PhotoEditorProps {
  title: string;
  shape: CropShape;
  hasPhoto: boolean;
  isOpen: boolean;
  onClose: () => void;
  /** Receives the cropped photo, or null when the photo is removed. */
  onChange: (photo: LocalMedia | null) => void;
}

/** A menu that takes, chooses or removes a photo, followed by the crop tool. */
export function PhotoEditor({ shape, hasPhoto, onChange, ...sheetProps }: PhotoEditorProps) {
  const { t } = useTranslation();
  const { isCameraDenied, isGalleryDenied, captureWithCamera, pickFromGallery } = useMediaPicker();
  const [source, setSource] = useState<LocalMedia>();

  return (
    <>
      <ActionSheet
        {...sheetProps}
        header={
          <PickerPermissionNote
            isCameraDenied={isCameraDenied}
            isGalleryDenied={isGalleryDenied}
            className="mx-4 mb-2"
          />
        }
        actions={[
          !isCameraDenied && {
            label: t('profile.takePhoto'),
            icon: 'camera-outline',
            onPress: async () => setSource((await captureWithCamera())[0]),
          },
          !isGalleryDenied && {
            label: t('profile.chooseFromGallery'),
            icon: 'images-outline',
            onPress: async () => setSource((await pickFromGallery())[0]),
          },
          hasPhoto && {
            label: t('profile.removePhoto'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => onChange(null),
          },
        ]}
      />
      {source && (
        <CropModal
          source={source}
          shape={shape}
          onCancel={() => setSource(undefined)}
          onDone={(photo) => {
            setSource(undefined);
            onChange(photo);
          }}
        />
      )}
    </>
  );
}
