import { useState } from 'react';

function createRowKeys(items: readonly { id: string }[], filterText: string) {
  const indexById = new Map(items.map(({ id }, index) => [id, index]));
  return { filterText, getKey: ({ id }: { id: string }) => String(indexById.get(id) ?? id) };
}

/**
 * Returns a key extractor. A new `filterText` numbers `items` from 0 again, so that the mounted rows and their gesture
 * handlers are reused. Under one `filterText` an item keeps its key, so a deletion never gives a row another item.
 */
export function useRowKeys(items: readonly { id: string }[], filterText: string) {
  const [rowKeys, setRowKeys] = useState(() => createRowKeys(items, filterText));
  if (rowKeys.filterText !== filterText) setRowKeys(createRowKeys(items, filterText));
  return rowKeys.getKey;
}
