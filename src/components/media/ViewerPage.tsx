import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue } from 'react-native-reanimated';

import { useDataSaving } from '@/hooks/media/useDataSaving';
import { useMediaFile } from '@/hooks/media/useMediaFile';
import { useViewerGestures } from '@/hooks/media/useViewerGestures';
import type { MediaReference } from '@/services/media';

import { MediaDownloadButton } from './MediaDownloadButton';
import { MediaImage } from './MediaImage';
import { VideoPlayer } from './VideoPlayer';

interface ViewerPageProps {
  media: MediaReference;
  pageSize: { width: number; height: number };
  /** The heights of the viewer's bars, which must not cover a video's controls. */
  barHeights: { top: number; bottom: number };
  isActive: boolean;
  /** The user opened the viewer by tapping this item. */
  isInitial: boolean;
  dismissOffset: SharedValue<number>;
  onZoomChange: (isZoomed: boolean) => void;
  onTap: () => void;
  onDismiss: () => void;
}

function fitIntoPage(media: MediaReference, page: ViewerPageProps['pageSize']) {
  if (!media.width || !media.height) return page;
  const scale = Math.min(page.width / media.width, page.height / media.height);
  return { width: media.width * scale, height: media.height * scale };
}

export function ViewerPage({
  media,
  barHeights,
  isActive,
  isInitial,
  ...gestureOptions
}: ViewerPageProps) {
  const { t } = useTranslation();
  const { canAutoplay } = useDataSaving();
  const { pageSize } = gestureOptions;
  const isVideo = media.kind === 'video';
  // Swiping past a video must not download it against the data-saving settings.
  const downloadMode = isActive && (isInitial || !isVideo) ? 'always' : 'auto';
  const { uri } = useMediaFile(media, { downloadMode });
  const { gesture, contentStyle, isZoomed, toggleZoomAtCenter } = useViewerGestures({
    ...gestureOptions,
    contentSize: isVideo ? null : fitIntoPage(media, pageSize),
  });

  return (
    <View aria-hidden={!isActive} className="overflow-hidden" style={pageSize}>
      <GestureDetector gesture={gesture} touchAction={isZoomed ? 'none' : 'pan-x'}>
        <View collapsable={false} className="flex-1">
          <Animated.View style={[{ flex: 1 }, contentStyle]}>
            {isVideo ? (
              <View
                className="flex-1"
                style={{ marginTop: barHeights.top, marginBottom: barHeights.bottom }}
              >
                {isActive && uri ? (
                  <VideoPlayer uri={uri} shouldAutoplay={isInitial || canAutoplay} />
                ) : (
                  <MediaImage media={media} contentFit="contain" />
                )}
              </View>
            ) : (
              <View
                accessible
                role="img"
                aria-label={t('media.photo')}
                accessibilityActions={[{ name: 'zoom', label: t('media.zoom') }]}
                onAccessibilityAction={toggleZoomAtCenter}
                pointerEvents="box-only"
                className="flex-1"
              >
                <MediaImage media={media} downloadMode={downloadMode} contentFit="contain" />
              </View>
            )}
          </Animated.View>
        </View>
      </GestureDetector>
      {isActive && <MediaDownloadButton media={media} downloadMode={downloadMode} />}
    </View>
  );
}
