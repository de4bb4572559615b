import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useCallback, useEffect, useMemo, useRef, type ComponentType, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { EmptyState } from '../../ui/EmptyState';
import { useScrollProps } from '../../ui/ScrollContent';
import { createItemFilter } from './createItemFilter';
import { DeletableRow, type SavedStation, type SavedStationRowProps } from './DeletableRow';
import { useRowKeys } from './useRowKeys';

export interface SavedStationSource<Item> {
  /** A deferred value, so that a change made on another screen does not wait for this list to render. */
  items: readonly Item[];
  Row: ComponentType<SavedStationRowProps<Item>>;
  getFilterText: (item: Item) => string;
  emptyState: ReactElement;
}

interface SavedStationRowsProps<Item> extends SavedStationSource<Item> {
  filterText: string;
  isEditing: boolean;
  onFilterTextChange: (filterText: string) => void;
  onDelete: (item: Item) => void;
}

/** The virtualized list of the items that match `filterText`. */
function UnmemoizedSavedStationRows<Item extends SavedStation>({
  items,
  Row,
  getFilterText,
  emptyState,
  filterText,
  isEditing,
  onFilterTextChange,
  onDelete,
}: SavedStationRowsProps<Item>) {
  const scrollProps = useScrollProps();
  const listRef = useRef<FlatList<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterText]);

  const filterItems = useMemo(() => createItemFilter(getFilterText), [getFilterText]);
  const visibleItems = useMemo(() => filterItems(items, filterText), [filterItems, items, filterText]);
  const getRowKey = useRowKeys(visibleItems, filterText);
  const renderItem = useCallback(
    ({ item }: { item: Item }) => <DeletableRow {...{ item, Row, isEditing, onDelete }} />,
    [Row, isEditing, onDelete],
  );

  return (
    <FlatList
      {...scrollProps}
      ref={listRef}
      data={visibleItems}
      keyExtractor={getRowKey}
      renderItem={renderItem}
      windowSize={3}
      maxToRenderPerBatch={4}
      updateCellsBatchingPeriod={16}
      ListEmptyComponent={
        items.length > 0 ? (
          <EmptyState
            icon={SearchX}
            title="Nothing matches this filter"
            action={{ label: 'Clear filter', onPress: () => onFilterTextChange('') }}
          />
        ) : (
          emptyState
        )
      }
    />
  );
}

export const SavedStationRows = memo(UnmemoizedSavedStationRows) as typeof UnmemoizedSavedStationRows;
