import { OPERATOR_CLASSES } from '@callsign-lookup/core';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../ui/layout';
import type { SelectOption } from '../../ui/SegmentedControl';
import { SelectField } from '../../ui/SelectField';
import { spacing } from '../../ui/tokens';
import type { PatternFilters } from './queries';
import { NOT_IN_RECORDS } from './vanityMessages';

const STATE_OPTIONS: SelectOption<PatternFilters['state']>[] = [
  { value: undefined, label: 'All' },
  { value: 'notInRecords', label: NOT_IN_RECORDS },
  { value: 'waiting', label: 'In a waiting period' },
  { value: 'assigned', label: 'Assigned' },
];

const CLASS_OPTIONS: SelectOption<PatternFilters['operClass']>[] = [
  { value: undefined, label: 'Any' },
  ...OPERATOR_CLASSES.map((operClass) => ({ value: operClass, label: operClass })),
];

const SORT_OPTIONS: SelectOption<PatternFilters['sort']>[] = [
  { value: 'callsign', label: 'Callsign' },
  { value: 'date', label: 'Soonest date' },
  { value: 'morseWeight', label: 'Morse weight' },
];

interface PatternFilterBarProps {
  filters: PatternFilters;
  onChange: (filters: PatternFilters) => void;
}

export function PatternFilterBar({ filters, onChange }: PatternFilterBarProps) {
  return (
    <View style={[layout.wrappingRow, styles.bar]}>
      <View style={styles.field}>
        <SelectField
          label="Show"
          options={STATE_OPTIONS}
          value={filters.state}
          onChange={(state) => onChange({ ...filters, state })}
        />
      </View>
      <View style={styles.field}>
        <SelectField
          label="Your class"
          options={CLASS_OPTIONS}
          value={filters.operClass}
          onChange={(operClass) => onChange({ ...filters, operClass })}
        />
      </View>
      <View style={styles.field}>
        <SelectField
          label="Sort by"
          options={SORT_OPTIONS}
          value={filters.sort}
          onChange={(sort) => onChange({ ...filters, sort })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { rowGap: spacing.sm },
  field: { flexGrow: 1, maxWidth: '100%' },
});
