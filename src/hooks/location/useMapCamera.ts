import { useCallback, useRef, useState, type RefObject } from 'react';

import type { MapHandle } from '@/adapters/maps';
import { MAP_MAX_ZOOM, MAP_MIN_ZOOM } from '@/constants/mapTiles';
import { calculateOffset, type MapCamera } from '@/utils/mapProjection';
import { clampNumber } from '@/utils/numbers';

const MAX_ROUNDING_POINTS = 2;

export interface MapCameraControl {
  mapRef: RefObject<MapHandle | null>;
  camera: MapCamera;
  moveCamera: (camera: MapCamera) => void;
  handleCameraChange: (camera: MapCamera) => void;
}

export function useMapCamera(initialCamera: MapCamera): MapCameraControl {
  const mapRef = useRef<MapHandle>(null);
  const [camera, setCamera] = useState(initialCamera);

  const moveCamera = useCallback(({ lat, lng, zoom }: MapCamera) => {
    const nextCamera = { lat, lng, zoom: clampNumber(zoom, MAP_MIN_ZOOM, MAP_MAX_ZOOM) };
    setCamera(nextCamera);
    mapRef.current?.moveCamera(nextCamera);
  }, []);

  // The map rounds its centre to a pixel, which at these zoom levels is hundreds of metres.
  function handleCameraChange(reportedCamera: MapCamera): void {
    setCamera((previous) => {
      const { x, y } = calculateOffset(reportedCamera, previous);
      const hasMoved = Math.hypot(x, y) > MAX_ROUNDING_POINTS;
      return hasMoved ? reportedCamera : { ...previous, zoom: reportedCamera.zoom };
    });
  }

  return { mapRef, camera, moveCamera, handleCameraChange };
}
