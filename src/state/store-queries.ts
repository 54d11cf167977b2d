import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { listLedgerEntries, listProducts, type Product } from '@/services/api/generated';
import type { Billing } from '@/services/billing';

/** A product that the device's store sells. */
export interface Offer extends Product {
  price: string;
}

export function createOffersQuery(billing: Billing) {
  return queryOptions({
    queryKey: ['offers'],
    async queryFn({ signal }): Promise<Offer[]> {
      const { items: products } = (await listProducts({ signal })).data;
      const storeProducts = await billing.getProducts(products.map(({ id }) => id));
      return products.flatMap((product) => {
        const price = storeProducts.find(({ id }) => id === product.id)?.price;
        return price ? [{ ...product, price }] : [];
      });
    },
    // A price from an earlier launch may be wrong.
    meta: { isTransient: true },
  });
}

export const ledgerQuery = infiniteQueryOptions({
  queryKey: ['ledger'],
  queryFn: async ({ pageParam: cursor, signal }) => (await listLedgerEntries({ query: { cursor }, signal })).data,
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page) => page.nextCursor,
  staleTime: 0,
});
