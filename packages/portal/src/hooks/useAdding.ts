// Whether a page's Add dialog is open. It is kept in the address as `?add=1`,
// so that another page can link straight to it.

import { z } from 'zod';
import { useAddressQuery } from './useAddressQuery';

const addressSchema = z.object({ add: z.literal('1').optional() });

export function useAdding() {
  const { query, set } = useAddressQuery(addressSchema);
  return {
    isOpen: query.add !== undefined,
    open: () => set({ add: '1' }),
    close: () => set({ add: null }),
  };
}
