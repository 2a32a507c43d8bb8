import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type AccessibilityActionEvent } from 'react-native';

import type { MapViewProps } from '@/adapters/maps';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton, type IconButtonProps } from '@/components/ui/IconButton';
import { Spinner } from '@/components/ui/Spinner';
import { SHADOWS } from '@/constants/theme';
import type { MapCameraControl } from '@/hooks/location/useMapCamera';
import { useMapTiles } from '@/hooks/location/useMapTiles';
import { useAccountScope } from '@/hooks/useAccountScope';
import type { Size } from '@/utils/geometry';
import { panCamera } from '@/utils/mapProjection';

import { MapAttribution } from './MapAttribution';

const PAN_POINTS = 40;
const PAN_ACTIONS = [
  { name: 'moveNorth', x: 0, y: -PAN_POINTS },
  { name: 'moveSouth', x: 0, y: PAN_POINTS },
  { name: 'moveWest', x: -PAN_POINTS, y: 0 },
  { name: 'moveEast', x: PAN_POINTS, y: 0 },
] as const;

interface InteractiveMapProps extends Pick<MapViewProps, 'pin' | 'onPress'> {
  control: MapCameraControl;
  recentreButton: IconButtonProps;
  /** Drawn over the map. */
  children?: ReactNode;
}

/** Fills its parent with a map that has a button or screen reader action for each gesture. */
export function InteractiveMap({
  control: { mapRef, camera, moveCamera, handleCameraChange },
  recentreButton,
  children,
  ...mapProps
}: InteractiveMapProps) {
  const { t } = useTranslation();
  const { MapView } = useAccountScope().adapters.maps;
  const { loadStatus, reload, tileDirectory } = useMapTiles();
  const [size, setSize] = useState<Size | null>(null);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const offset = PAN_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (offset) moveCamera(panCamera(camera, offset));
  }

  if (loadStatus === 'error') {
    return (
      <ScrollView contentContainerClassName="grow">
        <EmptyState
          artwork="map"
          title={t('location.mapErrorTitle')}
          message={t('location.mapErrorMessage')}
          action={{ label: t('common.retry'), icon: 'refresh', variant: 'tinted', onPress: reload }}
        />
      </ScrollView>
    );
  }
  return (
    <View className="flex-1 bg-page">
      <View
        accessible
        role="img"
        aria-label={t('location.map')}
        accessibilityActions={PAN_ACTIONS.map(({ name }) => ({
          name,
          label: t(`location.${name}`),
        }))}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent: { layout } }) =>
          setSize({ width: layout.width, height: layout.height })
        }
        className="absolute inset-0 items-center justify-center overflow-hidden"
      >
        {tileDirectory && size ? (
          <MapView
            // A native tile overlay keeps the tiles that it has drawn.
            key={tileDirectory}
            ref={mapRef}
            tileDirectory={tileDirectory}
            size={size}
            initialCamera={camera}
            onCameraChange={handleCameraChange}
            {...mapProps}
          />
        ) : (
          <Spinner size="large" />
        )}
      </View>
      {tileDirectory && children}
      <MapAttribution />
      <View pointerEvents="box-none" className="absolute bottom-4 right-3 gap-3">
        <View className="rounded-2xl bg-surface" style={{ boxShadow: SHADOWS.floating }}>
          <IconButton
            icon="add"
            accessibilityLabel={t('location.zoomIn')}
            onPress={() => moveCamera({ ...camera, zoom: Math.round(camera.zoom) + 1 })}
          />
          <IconButton
            icon="remove"
            accessibilityLabel={t('location.zoomOut')}
            onPress={() => moveCamera({ ...camera, zoom: Math.round(camera.zoom) - 1 })}
          />
        </View>
        <View className="rounded-2xl bg-surface" style={{ boxShadow: SHADOWS.floating }}>
          <IconButton iconSize={21} {...recentreButton} />
        </View>
      </View>
    </View>
  );
}
