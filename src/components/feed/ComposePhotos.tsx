import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LocalImage } from '@/components/media/LocalImage';
import { IconButton } from '@/components/ui/IconButton';
import type { LocalMedia } from '@/services/media';

import { PhotoGrid } from './PhotoGrid';

interface ComposePhotosProps {
  photos: LocalMedia[];
  onRemove: (index: number) => void;
}

export function ComposePhotos({ photos, onRemove }: ComposePhotosProps) {
  const { t } = useTranslation();
  if (photos.length === 0) return null;
  return (
    <View className="overflow-hidden rounded-xl">
      <PhotoGrid
        photos={photos}
        renderPhoto={(photo, index) => (
          <>
            <LocalImage uri={photo.uri} />
            <View className="absolute end-0.5 top-0.5">
              <IconButton
                icon="close"
                variant="onMedia"
                accessibilityLabel={t('feed.removePhoto', { position: index + 1 })}
                onPress={() => onRemove(index)}
              />
            </View>
          </>
        )}
      />
    </View>
  );
}
