// Whether a page's Add dialog is open. It is kept in the URL as `?add=1`,
// so that another page can link straight to it.

import { z } from 'zod';
import { useUrlQuery } from './useUrlQuery';

const urlSchema = z.object({ add: z.literal('1').optional() });

export function useAddDialog() {
  const { query, set } = useUrlQuery(urlSchema);
  return {
    isOpen: query.add !== undefined,
    open: () => set({ add: '1' }),
    close: () => set({ add: null }),
  };
}
