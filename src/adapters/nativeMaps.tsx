import { useImperativeHandle, useRef } from 'react';
import { Platform, View } from 'react-native';
import MapView, { Marker, UrlTile, type Region } from 'react-native-maps';

import {
  MAP_MAX_TILE_ZOOM,
  MAP_MAX_ZOOM,
  MAP_MIN_ZOOM,
  MAP_TILE_PIXELS,
} from '@/constants/mapTiles';
import { THEME_COLORS } from '@/constants/theme';
import { normalizeLongitude, TILE_POINTS, type MapCamera } from '@/utils/mapProjection';

import type { Maps, MapViewProps } from './maps';
import { prepareMapTiles } from './mapTiles';

const ANIMATION_MS = 300;

// Apple Maps has no zoom level, so both platforms express it as the longitude span of the view.
function convertToRegion({ lat, lng, zoom }: MapCamera, width: number): Region {
  const longitudeDelta = (360 * width) / (TILE_POINTS * 2 ** zoom);
  // The map fits the whole region, so a small latitude span lets the longitude span decide.
  return { latitude: lat, longitude: lng, longitudeDelta, latitudeDelta: longitudeDelta / 1000 };
}

function calculateZoom({ longitudeDelta }: Region, width: number): number {
  // Across the antimeridian, Android reports a negative span.
  const span = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return Math.log2((360 * width) / (TILE_POINTS * span));
}

function NativeMapView({
  ref,
  tileDirectory,
  size,
  initialCamera,
  onCameraChange,
  onPress,
  pin,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const requestedCameraRef = useRef(initialCamera);
  // The map also reports its own layout and animations, and Apple Maps does not say which is which.
  const isUserMovingRef = useRef(false);

  function moveCamera(camera: MapCamera): void {
    requestedCameraRef.current = camera;
    isUserMovingRef.current = false;
    mapRef.current?.animateToRegion(convertToRegion(camera, size.width), ANIMATION_MS);
  }
  useImperativeHandle(ref, () => ({ moveCamera }));

  async function handleRegionChange(region: Region): Promise<void> {
    // On Android the region's latitude is the mean of its edges, which is not the view's centre.
    const camera = await mapRef.current?.getCamera();
    if (!camera || !isUserMovingRef.current) return;
    onCameraChange({
      lat: camera.center.latitude,
      lng: normalizeLongitude(camera.center.longitude),
      zoom: calculateZoom(region, size.width),
    });
  }

  return (
    <View onTouchStart={() => (isUserMovingRef.current = true)}>
      <MapView
        ref={mapRef}
        style={size}
        initialRegion={convertToRegion(initialCamera, size.width)}
        // On iOS, `shouldReplaceMapContent` hides the base map.
        mapType={Platform.OS === 'android' ? 'none' : 'standard'}
        minZoomLevel={MAP_MIN_ZOOM}
        maxZoomLevel={MAP_MAX_ZOOM}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        // The map ignores a move that is requested before it is ready.
        onMapReady={() => moveCamera(requestedCameraRef.current)}
        onRegionChangeComplete={handleRegionChange}
        onPress={({ nativeEvent: { coordinate } }) =>
          onPress?.({ lat: coordinate.latitude, lng: normalizeLongitude(coordinate.longitude) })
        }
      >
        <UrlTile
          urlTemplate={`${tileDirectory}/{z}/{x}/{y}.png`}
          tileSize={MAP_TILE_PIXELS}
          maximumNativeZ={MAP_MAX_TILE_ZOOM}
          shouldReplaceMapContent
        />
        {pin && (
          <Marker
            coordinate={{ latitude: pin.lat, longitude: pin.lng }}
            pinColor={THEME_COLORS.light.dangerFill}
          />
        )}
      </MapView>
    </View>
  );
}

export const nativeMaps: Maps = { prepareTiles: prepareMapTiles, MapView: NativeMapView };
