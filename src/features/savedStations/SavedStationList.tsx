import SearchX from 'lucide-react-native/icons/search-x';
import {
  memo,
  useCallback,
  useDeferredValue,
  useMemo,
  useRef,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { StationKey } from '../../store/stationKey';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { layout } from '../../ui/layout';
import { useScrollProps } from '../../ui/ScrollContent';
import { TabScreen } from '../../ui/TabScreen';
import { TextField } from '../../ui/TextField';
import { spacing } from '../../ui/tokens';
import { DeletableRow, type SavedStationRowProps } from './DeletableRow';
import { filterItems } from './filterItems';
import { UndoBar } from './UndoBar';
import { useUndoableDeletion, type UndoableCollection } from './useUndoableDeletion';

const MIN_FILTERABLE_ITEM_COUNT = 8;

interface SavedStationListProps<Item> {
  title: string;
  /** A deferred value, so that a change made on another screen does not wait for this list to render. */
  items: readonly Item[];
  collection: UndoableCollection<Item>;
  Row: ComponentType<SavedStationRowProps<Item>>;
  getFilterText: (item: Item) => string;
  emptyState: ReactElement;
  /** Shown beside "Edit" while the list has items. */
  headerAction?: ReactNode;
}

/** The screen that Favorites and History share: a virtualized list with a filter, deletion and undo. */
function UnmemoizedSavedStationList<Item extends StationKey & { id: string }>({
  title,
  items,
  collection,
  Row,
  getFilterText,
  emptyState,
  headerAction,
}: SavedStationListProps<Item>) {
  const [isEditing, setIsEditing] = useState(false);
  const [filterText, setFilterText] = useState('');
  const deferredFilterText = useDeferredValue(filterText);
  const { deleteItem, restoreItem, lastDeletedItem } = useUndoableDeletion(collection);
  const scrollProps = useScrollProps();
  const listRef = useRef<FlatList<Item>>(null);
  const hasItems = items.length > 0;
  if (!hasItems && (isEditing || filterText !== '')) {
    setIsEditing(false);
    setFilterText('');
  }

  const visibleItems = useMemo(
    () => filterItems(items, deferredFilterText, getFilterText),
    [items, deferredFilterText, getFilterText],
  );
  const renderItem = useCallback(
    ({ item }: { item: Item }) => (
      <DeletableRow item={item} Row={Row} isEditing={isEditing} onDelete={deleteItem} />
    ),
    [Row, isEditing, deleteItem],
  );

  return (
    <TabScreen
      title={title}
      accessory={
        hasItems && (
          <View style={layout.row}>
            {headerAction}
            <Button
              variant="plain"
              label={isEditing ? 'Done' : 'Edit'}
              onPress={() => setIsEditing(!isEditing)}
            />
          </View>
        )
      }
    >
      {(items.length >= MIN_FILTERABLE_ITEM_COUNT || filterText !== '') && (
        <View style={[layout.contentColumn, styles.filter]}>
          <TextField
            label={`Filter ${title.toLowerCase()}`}
            isLabelHidden
            placeholder="Filter by call, name or place"
            autoCapitalize="none"
            enterKeyHint="done"
            value={filterText}
            onChangeText={(text) => {
              setFilterText(text);
              listRef.current?.scrollToOffset({ offset: 0, animated: false });
            }}
          />
        </View>
      )}
      <FlatList
        {...scrollProps}
        ref={listRef}
        data={visibleItems}
        renderItem={renderItem}
        windowSize={3}
        maxToRenderPerBatch={4}
        updateCellsBatchingPeriod={16}
        ListEmptyComponent={
          hasItems ? (
            <EmptyState
              icon={SearchX}
              title="Nothing matches this filter"
              action={{ label: 'Clear filter', onPress: () => setFilterText('') }}
            />
          ) : (
            emptyState
          )
        }
      />
      {lastDeletedItem && (
        <UndoBar callsign={lastDeletedItem.callsign} onUndo={() => restoreItem(lastDeletedItem)} />
      )}
    </TabScreen>
  );
}

export const SavedStationList = memo(UnmemoizedSavedStationList) as typeof UnmemoizedSavedStationList;

const styles = StyleSheet.create({ filter: { paddingBottom: spacing.xs } });
