import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { FullScreenModal } from '@/components/media/FullScreenModal';
import { Header } from '@/components/ui/Header';
import { HeaderAction } from '@/components/ui/HeaderAction';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useCropImage } from '@/hooks/media/useCropImage';
import type { LocalMedia } from '@/services/media';
import { calculateCropArea, clampTransform, type CropTransform } from '@/utils/crop';

import { CropArea } from './CropArea';

const FRAME_MARGIN = 16;
const ZOOM_STEP = 1.4;
const MOVE_STEP = 40;

// The buttons do what the pinch and the drag do.
const STEP_BUTTONS = [
  { name: 'zoomOut', icon: 'remove', zoom: 1 / ZOOM_STEP, x: 0, y: 0 },
  { name: 'zoomIn', icon: 'add', zoom: ZOOM_STEP, x: 0, y: 0 },
  { name: 'left', icon: 'arrow-back', zoom: 1, x: -MOVE_STEP, y: 0 },
  { name: 'up', icon: 'arrow-up', zoom: 1, x: 0, y: -MOVE_STEP },
  { name: 'down', icon: 'arrow-down', zoom: 1, x: 0, y: MOVE_STEP },
  { name: 'right', icon: 'arrow-forward', zoom: 1, x: MOVE_STEP, y: 0 },
] as const;

export interface CropShape {
  aspectRatio: number;
  /** The corner radius of the mask, as a fraction of its width. */
  radiusRatio: number;
  maxWidthPixels: number;
}

interface CropModalProps {
  source: LocalMedia;
  shape: CropShape;
  onCancel: () => void;
  onDone: (croppedImage: LocalMedia) => void;
}

export function CropModal({ source, shape, onCancel, onDone }: CropModalProps) {
  const { t } = useTranslation();
  const frameWidth = useWindowDimensions().width - 2 * FRAME_MARGIN;
  const frame = { width: frameWidth, height: frameWidth / shape.aspectRatio };
  const image = { width: source.width ?? 1, height: source.height ?? 1 };
  const transform = useSharedValue<CropTransform>({ zoom: 1, x: 0, y: 0 });
  const { cropImage, isCropping } = useCropImage(source, shape.maxWidthPixels, onDone);

  function handleStep(step: CropTransform) {
    const { zoom, x, y } = transform.get();
    const newTransform = { zoom: zoom * step.zoom, x: x + step.x, y: y + step.y };
    transform.set(clampTransform(newTransform, image, frame));
  }

  return (
    <FullScreenModal accessibilityLabel={t('profile.crop.title')} onClose={onCancel}>
      <Screen background="media">
        <Header
          title={t('profile.crop.title')}
          left={<HeaderAction label={t('common.cancel')} onPress={onCancel} />}
          right={
            <HeaderAction
              label={t('common.done')}
              isLoading={isCropping}
              onPress={() => cropImage(calculateCropArea(transform.get(), image, frame))}
            />
          }
        />
        <CropArea
          uri={source.uri}
          image={image}
          frame={frame}
          radius={frameWidth * shape.radiusRatio}
          transform={transform}
        />
        <View className="flex-row justify-center gap-1 py-3">
          {STEP_BUTTONS.map((step) => (
            <IconButton
              key={step.name}
              icon={step.icon}
              tone="onMedia"
              accessibilityLabel={t(`profile.crop.${step.name}`)}
              onPress={() => handleStep(step)}
            />
          ))}
        </View>
      </Screen>
    </FullScreenModal>
  );
}
