import { geoMercator, type GeoProjection } from 'd3-geo';

import { MAP_TILE_PIXELS } from '../../src/constants/mapTiles';

/** A rectangle in pixels from the top-left corner of the world at one zoom level. */
export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function getWorldSize(zoom: number): number {
  return MAP_TILE_PIXELS * 2 ** zoom;
}

export function getTileBounds(x: number, y: number): Bounds {
  const left = x * MAP_TILE_PIXELS;
  const top = y * MAP_TILE_PIXELS;
  return { left, top, right: left + MAP_TILE_PIXELS, bottom: top + MAP_TILE_PIXELS };
}

export function isOverlapping(first: Bounds, second: Bounds, margin = 0): boolean {
  return (
    first.left - margin < second.right &&
    second.left - margin < first.right &&
    first.top - margin < second.bottom &&
    second.top - margin < first.bottom
  );
}

/** Projects longitude and latitude to pixels relative to `origin`. */
export function createProjection(zoom: number, origin = { left: 0, top: 0 }): GeoProjection {
  const worldSize = getWorldSize(zoom);
  return (
    geoMercator()
      .scale(worldSize / (2 * Math.PI))
      .translate([worldSize / 2 - origin.left, worldSize / 2 - origin.top])
      // Great-circle resampling would bend borders that follow a parallel.
      .precision(0)
  );
}
