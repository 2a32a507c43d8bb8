import { useMutation } from '@tanstack/react-query';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { useAccountScope } from '@/hooks/useAccountScope';
import type { LocalMedia } from '@/services/media';
import type { calculateCropArea } from '@/utils/crop';

const JPEG_QUALITY = 0.85;

export function useCropImage(
  source: LocalMedia,
  maxWidthPixels: number,
  onSuccess: (croppedImage: LocalMedia) => void,
) {
  const { files } = useAccountScope().adapters;
  const { mutate, isPending } = useMutation({
    async mutationFn(area: ReturnType<typeof calculateCropArea>): Promise<LocalMedia> {
      const image = await ImageManipulator.manipulate(source.uri)
        .crop(area)
        .resize({ width: Math.min(area.width, maxWidthPixels) })
        .renderAsync();
      const { uri, width, height } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY,
      });
      const bytes = await files.getFileSize(uri);
      return { kind: 'image', mime: 'image/jpeg', uri, width, height, bytes };
    },
    onSuccess: (croppedImage) => onSuccess(croppedImage),
  });
  return { cropImage: mutate, isCropping: isPending };
}
