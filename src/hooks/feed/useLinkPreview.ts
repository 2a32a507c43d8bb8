import { useQuery } from '@tanstack/react-query';

import { useAccountScope } from '@/hooks/useAccountScope';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { createLinkPreview, type LinkPreview } from '@/services/posts';

const TYPING_DELAY_MS = 600;

/** Returns the plain link until the server has read the page, and when it cannot. */
export function useLinkPreview(url: string) {
  const { http } = useAccountScope();
  const hasStoppedTyping = useDebouncedValue(url, TYPING_DELAY_MS) === url;
  const { data, isPending } = useQuery({
    queryKey: ['linkPreview', url],
    queryFn: () => createLinkPreview(http, url),
    enabled: hasStoppedTyping,
    staleTime: Infinity,
    gcTime: 0,
    meta: { isTransient: true },
  });
  const preview: LinkPreview = data ?? { url, title: null, description: null, image: null };
  return { preview, isLoading: isPending };
}
