import type { Size } from './geometry';
import { clampNumber } from './numbers';

export interface CropTransform {
  /** 1 is the smallest size at which the image covers the frame. */
  zoom: number;
  /** The offset of the image's centre from the frame's centre, in points. */
  x: number;
  y: number;
}

const MAX_CROP_ZOOM = 5;

/** Returns the points per image pixel at which `image` just covers `frame`. */
export function calculateCoverScale(image: Size, frame: Size): number {
  'worklet';
  return Math.max(frame.width / image.width, frame.height / image.height);
}

/** Returns the nearest transform under which the image still covers the frame. */
export function clampTransform(transform: CropTransform, image: Size, frame: Size): CropTransform {
  'worklet';
  const zoom = clampNumber(transform.zoom, 1, MAX_CROP_ZOOM);
  const scale = calculateCoverScale(image, frame) * zoom;
  const maxX = (image.width * scale - frame.width) / 2;
  const maxY = (image.height * scale - frame.height) / 2;
  return {
    zoom,
    x: clampNumber(transform.x, -maxX, maxX),
    y: clampNumber(transform.y, -maxY, maxY),
  };
}

/** Returns the pixels inside the frame. Native cropping rejects an area that leaves the image. */
export function calculateCropArea(transform: CropTransform, image: Size, frame: Size) {
  const scale = calculateCoverScale(image, frame) * transform.zoom;
  const width = clampNumber(Math.round(frame.width / scale), 1, image.width);
  const height = clampNumber(Math.round(frame.height / scale), 1, image.height);
  const originX = Math.round((image.width - width) / 2 - transform.x / scale);
  const originY = Math.round((image.height - height) / 2 - transform.y / scale);
  return {
    originX: clampNumber(originX, 0, image.width - width),
    originY: clampNumber(originY, 0, image.height - height),
    width,
    height,
  };
}
