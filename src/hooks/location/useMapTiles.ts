import { useQuery } from '@tanstack/react-query';

import { getLoadState, type LoadState } from '@/hooks/loadState';
import { useAccountScope } from '@/hooks/useAccountScope';

export function useMapTiles(): LoadState & { tileDirectory: string | undefined } {
  const { maps } = useAccountScope().adapters;
  const query = useQuery({
    queryKey: ['map-tiles'],
    queryFn: maps.prepareTiles,
    staleTime: 'static',
    // iOS moves the app's directory on each update.
    meta: { isTransient: true },
  });
  return { ...getLoadState(query), tileDirectory: query.data };
}
