import type { ComponentType, Ref } from 'react';

import type { ColorScheme } from '@/constants/theme';
import type { Size } from '@/utils/geometry';
import type { Coordinates, MapCamera } from '@/utils/mapProjection';

export interface MapHandle {
  moveCamera(camera: MapCamera): void;
}

export interface MapViewProps {
  ref: Ref<MapHandle>;
  /** The result of `prepareTiles`. */
  tileDirectory: string;
  size: Size;
  initialCamera: MapCamera;
  /** Called when the map comes to rest after a gesture. */
  onCameraChange: (camera: MapCamera) => void;
  onPress?: (coordinates: Coordinates) => void;
  /** A pin that moves with the map. */
  pin?: Coordinates;
}

export interface Maps {
  /** Returns the URI of the directory that holds `{z}/{x}/{y}.png` in the colours of `scheme`. */
  prepareTiles(scheme: ColorScheme): Promise<string>;
  MapView: ComponentType<MapViewProps>;
}
