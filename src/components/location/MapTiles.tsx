import { Image } from 'expo-image';
import { View } from 'react-native';

import { MAP_MAX_TILE_ZOOM } from '@/constants/mapTiles';
import type { Size } from '@/utils/geometry';
import { listVisibleTiles, type MapCamera } from '@/utils/mapProjection';

interface MapTilesProps {
  tileDirectory: string;
  camera: MapCamera;
  size: Size;
}

/** A still picture of the bundled tiles, which is far cheaper than a map view. */
export function MapTiles({ tileDirectory, camera, size }: MapTilesProps) {
  const tileZoom = Math.min(Math.round(camera.zoom), MAP_MAX_TILE_ZOOM);
  return (
    <View pointerEvents="none" className="overflow-hidden" style={size}>
      {listVisibleTiles(camera, size, tileZoom).map(({ path, left, top, size: tileSize }) => (
        <Image
          // A view that is wider than the world shows a tile twice.
          key={`${path}:${Math.floor(left / (tileSize * 2 ** tileZoom))}`}
          source={{ uri: `${tileDirectory}/${path}.png` }}
          accessibilityLabel=""
          cachePolicy="memory"
          style={{ position: 'absolute', left, top, width: tileSize, height: tileSize }}
        />
      ))}
    </View>
  );
}
