/** Width and height of a bundled tile image. A tile covers 256 points on screen. */
export const MAP_TILE_PIXELS = 512;

/** The highest zoom level with its own tiles; the lowest is 0. */
export const MAP_MAX_TILE_ZOOM = 6;

export const MAP_MIN_ZOOM = 2;

/** Above `MAP_MAX_TILE_ZOOM` the tiles are enlarged. */
export const MAP_MAX_ZOOM = 9;
