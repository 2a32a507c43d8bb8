import { useMutation } from '@tanstack/react-query';
import * as Location from 'expo-location';
import { useEffect, useEffectEvent, useState } from 'react';

import { MAP_MAX_TILE_ZOOM } from '@/constants/mapTiles';
import { usePermission } from '@/hooks/media/usePermission';
import type { Coordinates, MapCamera } from '@/utils/mapProjection';

import { useMapCamera } from './useMapCamera';

const POSITION_TIMEOUT_MS = 15_000;
const OVERVIEW_LATITUDE = 30;
const OVERVIEW_ZOOM = 3;
const MINUTES_PER_DEGREE = 4;

/** The time zone gives a rough longitude without any permission. */
function getOverviewCamera(): MapCamera {
  const lng = Math.min(180, -new Date().getTimezoneOffset() / MINUTES_PER_DEGREE);
  return { lat: OVERVIEW_LATITUDE, lng, zoom: OVERVIEW_ZOOM };
}

function readCurrentPosition(): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`No position arrived within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
      .then(({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }), reject)
      .finally(() => clearTimeout(timeoutId));
  });
}

function isSamePosition(first: Coordinates, second: Coordinates | null | undefined): boolean {
  return first.lat === second?.lat && first.lng === second.lng;
}

export function useLocationPicker() {
  const [overviewCamera] = useState(getOverviewCamera);
  const map = useMapCamera(overviewCamera);
  const permission = usePermission('location');
  const lookup = useMutation({
    mutationFn: async () => ((await permission.requestPermission()) ? readCurrentPosition() : null),
    meta: { isErrorInline: true },
    gcTime: 0,
  });
  const hasPin = !isSamePosition(map.camera, overviewCamera);

  function showPosition(position: Coordinates | null): void {
    if (position) map.moveCamera({ ...position, zoom: MAP_MAX_TILE_ZOOM });
  }

  // A position that arrives late must not move a pin that the user has placed meanwhile.
  const showInitialPosition = useEffectEvent((position: Coordinates | null) => {
    if (!hasPin) showPosition(position);
  });
  const { mutate } = lookup;
  useEffect(() => {
    mutate(undefined, { onSuccess: (position) => showInitialPosition(position) });
  }, [mutate]);

  return {
    map,
    /** Null until the map has left its overview. */
    pin: hasPin ? { lat: map.camera.lat, lng: map.camera.lng } : null,
    isAtCurrentPosition: isSamePosition(map.camera, lookup.data),
    isLocating: lookup.isPending,
    hasLookupFailed: lookup.isError,
    isPermissionDenied: permission.isDenied,
    showCurrentPosition: () => mutate(undefined, { onSuccess: showPosition }),
  };
}
