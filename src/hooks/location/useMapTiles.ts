import { useQuery } from '@tanstack/react-query';

import { getLoadState, type LoadState } from '@/hooks/loadState';
import { useAccountScope } from '@/hooks/useAccountScope';
import { useThemeScheme } from '@/hooks/useTheme';

export function useMapTiles(): LoadState & { tileDirectory: string | undefined } {
  const { maps } = useAccountScope().adapters;
  const scheme = useThemeScheme();
  const query = useQuery({
    queryKey: ['map-tiles', scheme],
    queryFn: () => maps.prepareTiles(scheme),
    staleTime: 'static',
    // iOS moves the app's directory on each update.
    meta: { isTransient: true },
  });
  return { ...getLoadState(query), tileDirectory: query.data };
}
