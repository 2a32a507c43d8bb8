import { Platform } from 'react-native';

import { i18n } from '@/locales';

import type { Coordinates } from './mapProjection';

// Five decimals resolve about one metre.
const DECIMAL_COUNT = 5;

/** Returns "46.53753° N, 12.13589° E". */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  const formatDegrees = (value: number) => ({ degrees: Math.abs(value).toFixed(DECIMAL_COUNT) });
  return i18n.t('location.coordinates', {
    latitude: i18n.t(lat < 0 ? 'location.south' : 'location.north', formatDegrees(lat)),
    longitude: i18n.t(lng < 0 ? 'location.west' : 'location.east', formatDegrees(lng)),
  });
}

/** Returns "46.53753,12.13589", which map apps accept. */
export function serializeCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(DECIMAL_COUNT)},${lng.toFixed(DECIMAL_COUNT)}`;
}

/** Returns null unless both texts are degrees within range. */
export function parseCoordinates(latText = '', lngText = ''): Coordinates | null {
  const lat = Number.parseFloat(latText);
  const lng = Number.parseFloat(lngText);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

/** Returns a URL that opens the phone's map app with a pin. */
export function buildMapsUrl(coordinates: Coordinates): string {
  const position = serializeCoordinates(coordinates);
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?ll=${position}&q=${position}`
    : `geo:${position}?q=${position}`;
}
