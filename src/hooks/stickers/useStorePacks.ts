import { useQuery } from '@tanstack/react-query';

import { useAccountScope } from '@/hooks/useAccountScope';

import { useStickerPacks } from './useStickerPacks';

/** The catalogue with the app store's local prices, where it reports them. */
export function useStorePacks(): ReturnType<typeof useStickerPacks> {
  const { billing } = useAccountScope().adapters;
  const catalogue = useStickerPacks();
  const productIds = catalogue.packs.flatMap((pack) => pack.productId ?? []);
  const { data: products = [] } = useQuery({
    queryKey: ['store-products', productIds],
    queryFn: () => billing.listProducts(productIds),
    enabled: productIds.length > 0,
  });

  const packs = catalogue.packs.map((pack) => {
    const product = products.find(({ productId }) => productId === pack.productId);
    return product ? { ...pack, priceLabel: product.priceLabel } : pack;
  });
  return { ...catalogue, packs };
}
