/** Web Mercator, in which the world is a square of `256 × 2^zoom` points. */

import type { Size } from './geometry';
import { clampNumber } from './numbers';

export const TILE_POINTS = 256;
const MAX_LATITUDE = 85.05112878;

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface MapCamera extends Coordinates {
  zoom: number;
}

export interface Point {
  x: number;
  y: number;
}

interface PlacedTile {
  /** `z/x/y` */
  path: string;
  left: number;
  top: number;
  size: number;
}

function calculateModulo(value: number, divisor: number): number {
  return ((value % divisor) + divisor) % divisor;
}

export function normalizeLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : calculateModulo(lng + 180, 360) - 180;
}

function projectCoordinates({ lat, lng }: Coordinates, zoom: number): Point {
  const worldSize = TILE_POINTS * 2 ** zoom;
  const radians = (clampNumber(lat, -MAX_LATITUDE, MAX_LATITUDE) * Math.PI) / 180;
  return {
    x: (lng / 360 + 0.5) * worldSize,
    y: (0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI)) * worldSize,
  };
}

/** Returns the position of `coordinates` in points from the centre of `camera`. */
export function calculateOffset(camera: MapCamera, coordinates: Coordinates): Point {
  const lng = camera.lng + normalizeLongitude(coordinates.lng - camera.lng);
  const point = projectCoordinates({ lat: coordinates.lat, lng }, camera.zoom);
  const centre = projectCoordinates(camera, camera.zoom);
  return { x: point.x - centre.x, y: point.y - centre.y };
}

/** Returns `camera` centred on the position that is `offset` points from its centre. */
export function panCamera(camera: MapCamera, offset: Point): MapCamera {
  const worldSize = TILE_POINTS * 2 ** camera.zoom;
  const centre = projectCoordinates(camera, camera.zoom);
  const y = clampNumber((centre.y + offset.y) / worldSize, 0, 1);
  return {
    lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    lng: normalizeLongitude(((centre.x + offset.x) / worldSize - 0.5) * 360),
    zoom: camera.zoom,
  };
}

/** Lists the tiles of level `tileZoom` that cover a viewport. Columns repeat past 180°. */
export function listVisibleTiles(
  camera: MapCamera,
  viewport: Size,
  tileZoom: number,
): PlacedTile[] {
  const tileCount = 2 ** tileZoom;
  const size = TILE_POINTS * 2 ** (camera.zoom - tileZoom);
  const centre = projectCoordinates(camera, camera.zoom);
  const originX = Math.round(centre.x - viewport.width / 2);
  const originY = Math.round(centre.y - viewport.height / 2);

  const tiles: PlacedTile[] = [];
  const firstRow = Math.max(0, Math.floor(originY / size));
  for (let row = firstRow; row < tileCount && row * size < originY + viewport.height; row += 1) {
    const firstColumn = Math.floor(originX / size);
    for (let column = firstColumn; column * size < originX + viewport.width; column += 1) {
      const path = `${tileZoom}/${calculateModulo(column, tileCount)}/${row}`;
      tiles.push({ path, left: column * size - originX, top: row * size - originY, size });
    }
  }
  return tiles;
}
