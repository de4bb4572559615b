import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

export interface UndoableCollection<Item> {
  remove: (item: Item) => void;
  restore: (item: Item) => void;
}

/** Deletions can be undone, newest first and without a time limit, until the screen loses the focus. */
export function useUndoableDeletion<Item>({ remove, restore }: UndoableCollection<Item>) {
  const [deletedItems, setDeletedItems] = useState<readonly Item[]>();
  useFocusEffect(useCallback(() => () => setDeletedItems(undefined), []));

  const deleteItem = useCallback(
    (item: Item) => {
      remove(item);
      setDeletedItems((items = []) => [item, ...items]);
    },
    [remove],
  );

  function restoreItem(item: Item): void {
    restore(item);
    setDeletedItems((items) => items?.filter((deletedItem) => deletedItem !== item));
  }

  return { deleteItem, restoreItem, lastDeletedItem: deletedItems?.[0] };
}
