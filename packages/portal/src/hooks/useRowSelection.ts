// A table's selected rows. Only visible rows count, so a bulk action never
// changes one that the admin can't see.

import { useState } from 'react';

export function useRowSelection<Row>(
  visible: Row[] = [],
  key: keyof Row,
  canSelect: (row: Row) => boolean
) {
  const [keys, setKeys] = useState<unknown[]>([]);
  return {
    rows: visible.filter(row => canSelect(row) && keys.includes(row[key])),
    canSelect,
    onChange: (rows: Row[]) => setKeys(rows.map(row => row[key])),
    clear: () => setKeys([]),
  };
}
