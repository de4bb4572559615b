import { memo, useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Deferred } from '../../ui/Deferred';
import { layout } from '../../ui/layout';
import { TabScreen } from '../../ui/TabScreen';
import { TextField } from '../../ui/TextField';
import { spacing } from '../../ui/tokens';
import type { SavedStation } from './DeletableRow';
import { SavedStationRows, type SavedStationSource } from './SavedStationRows';
import { UndoBar } from './UndoBar';
import { useUndoableDeletion, type UndoableCollection } from './useUndoableDeletion';

const MIN_FILTERABLE_ITEM_COUNT = 8;

interface SavedStationListProps<Item> extends SavedStationSource<Item> {
  title: string;
  collection: UndoableCollection<Item>;
  /** Shown beside "Edit" while the list has items. */
  headerAction?: ReactNode;
}

/** The screen that Favorites and History share: a virtualized list with a filter, deletion and undo. */
function UnmemoizedSavedStationList<Item extends SavedStation>({
  title,
  collection,
  headerAction,
  ...source
}: SavedStationListProps<Item>) {
  const [isEditing, setIsEditing] = useState(false);
  const [filterText, setFilterText] = useState('');
  const deferredFilterText = useDeferredValue(filterText);
  const { deleteItem, restoreItem, lastDeletedItem } = useUndoableDeletion(collection);
  const hasItems = source.items.length > 0;
  if (!hasItems && (isEditing || filterText !== '')) {
    setIsEditing(false);
    setFilterText('');
  }

  return (
    <TabScreen
      title={title}
      accessory={
        hasItems && (
          <Deferred>
            <View style={layout.row}>
              {headerAction}
              <Button
                variant="plain"
                label={isEditing ? 'Done' : 'Edit'}
                onPress={() => setIsEditing((wasEditing) => !wasEditing)}
              />
            </View>
          </Deferred>
        )
      }
    >
      {(source.items.length >= MIN_FILTERABLE_ITEM_COUNT || filterText !== '') && (
        <View style={[layout.contentColumn, styles.filter]}>
          <TextField
            label={`Filter ${title.toLowerCase()}`}
            isLabelHidden
            placeholder="Filter by call, name or place"
            autoCapitalize="none"
            enterKeyHint="done"
            value={filterText}
            onChangeText={setFilterText}
          />
        </View>
      )}
      <SavedStationRows
        {...source}
        filterText={deferredFilterText}
        isEditing={isEditing}
        onFilterTextChange={setFilterText}
        onDelete={deleteItem}
      />
      {lastDeletedItem && (
        <UndoBar callsign={lastDeletedItem.callsign} onUndo={() => restoreItem(lastDeletedItem)} />
      )}
    </TabScreen>
  );
}

export const SavedStationList = memo(UnmemoizedSavedStationList) as typeof UnmemoizedSavedStationList;

const styles = StyleSheet.create({ filter: { paddingBottom: spacing.xs } });
