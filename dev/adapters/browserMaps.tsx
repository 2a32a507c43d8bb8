import { useImperativeHandle, useRef, useState, type PointerEvent } from 'react';
import { View } from 'react-native';

import type { Maps, MapViewProps } from '@/adapters/maps';
import { MapPin } from '@/components/location/MapPin';
import { MapTiles } from '@/components/location/MapTiles';
import { MAP_MAX_ZOOM, MAP_MIN_ZOOM } from '@/constants/mapTiles';
import type { ColorScheme } from '@/constants/theme';
import { calculateOffset, panCamera, type MapCamera, type Point } from '@/utils/mapProjection';
import { clampNumber } from '@/utils/numbers';

const MAX_TAP_DISTANCE = 4;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 250;

/** Draws the bundled tiles. Drag to pan, and use the wheel to zoom. */
function BrowserMapView({
  ref,
  tileDirectory,
  size,
  initialCamera,
  onCameraChange,
  onPress,
  pin,
}: MapViewProps) {
  const [camera, setCamera] = useState(initialCamera);
  const dragStartRef = useRef<(Point & { camera: MapCamera }) | null>(null);

  function moveCamera(nextCamera: MapCamera): void {
    setCamera(nextCamera);
    onCameraChange(nextCamera);
  }
  useImperativeHandle(ref, () => ({ moveCamera }));

  function handlePointerDown({ currentTarget, pointerId, clientX, clientY }: PointerEvent): void {
    currentTarget.setPointerCapture(pointerId);
    dragStartRef.current = { x: clientX, y: clientY, camera };
  }

  function handlePointerMove({ clientX, clientY }: PointerEvent): void {
    const start = dragStartRef.current;
    if (start) setCamera(panCamera(start.camera, { x: start.x - clientX, y: start.y - clientY }));
  }

  function handlePointerUp({ currentTarget, clientX, clientY }: PointerEvent): void {
    const start = dragStartRef.current;
    dragStartRef.current = null;
    if (!start) return;
    const dragOffset = { x: start.x - clientX, y: start.y - clientY };
    if (Math.hypot(dragOffset.x, dragOffset.y) > MAX_TAP_DISTANCE) {
      moveCamera(panCamera(start.camera, dragOffset));
      return;
    }
    const { left, top } = currentTarget.getBoundingClientRect();
    const offset = { x: clientX - left - size.width / 2, y: clientY - top - size.height / 2 };
    onPress?.(panCamera(camera, offset));
  }

  const pinOffset = pin && calculateOffset(camera, pin);
  return (
    <div
      style={{
        ...size,
        position: 'relative',
        overflow: 'hidden',
        touchAction: 'none',
        userSelect: 'none',
      }}
      onPointerDown={handlePointerDown}
      onPointerMove={handlePointerMove}
      onPointerUp={handlePointerUp}
      onWheel={({ deltaY }) => {
        const zoom = camera.zoom - deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL;
        moveCamera({ ...camera, zoom: clampNumber(zoom, MAP_MIN_ZOOM, MAP_MAX_ZOOM) });
      }}
    >
      <MapTiles tileDirectory={tileDirectory} camera={camera} size={size} />
      {pinOffset && (
        <View style={{ ...size, position: 'absolute', left: pinOffset.x, top: pinOffset.y }}>
          <MapPin />
        </View>
      )}
    </div>
  );
}

/** Rejects, as a phone with full storage does, while `kinloop.mapTiles` is `unavailable`. */
async function prepareTiles(scheme: ColorScheme): Promise<string> {
  if (localStorage.getItem('kinloop.mapTiles') === 'unavailable') {
    throw new Error('kinloop.mapTiles is "unavailable" in localStorage');
  }
  return `/map-tiles/${scheme}`;
}

export const browserMaps: Maps = {
  prepareTiles,
  MapView: BrowserMapView,
};
