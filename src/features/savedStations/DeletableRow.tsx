import { spellCallsign } from '@callsign-lookup/core';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ComponentType } from 'react';
import { View } from 'react-native';
import type { StationKey } from '../../store/stationKey';
import { IconButton } from '../../ui/IconButton';
import { layout } from '../../ui/layout';
import { SwipeToDelete } from '../../ui/SwipeToDelete';
import type { TouchableProps } from '../../ui/Touchable';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

export type SavedStation = StationKey & { id: string };

export type SavedStationRowProps<Item> = Omit<TouchableProps, 'children'> & { item: Item };

interface DeletableRowProps<Item> {
  item: Item;
  Row: ComponentType<SavedStationRowProps<Item>>;
  isEditing: boolean;
  onDelete: (item: Item) => void;
}

/** A row with three ways to delete it: a swipe, a screen reader action, and a button in edit mode. */
function UnmemoizedDeletableRow<Item extends SavedStation>({
  item,
  Row,
  isEditing,
  onDelete,
}: DeletableRowProps<Item>) {
  const deleteItem = () => onDelete(item);
  return (
    <SwipeToDelete itemId={item.id} onDelete={deleteItem}>
      {(isSwiping) => (
        <View style={layout.row}>
          <Row
            item={item}
            disabled={isSwiping}
            style={layout.fill}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && deleteItem()}
          />
          {isEditing && (
            <IconButton
              icon={Trash}
              tone="error"
              label={`Delete ${spellCallsign(item.callsign)}`}
              onPress={deleteItem}
            />
          )}
        </View>
      )}
    </SwipeToDelete>
  );
}

export const DeletableRow = memo(UnmemoizedDeletableRow) as typeof UnmemoizedDeletableRow;
