import { lookupModeSchema, type LookupMode } from '@callsign-lookup/core';
import { memo } from 'react';
import { SegmentedControl, type SelectProps } from '../../ui/SegmentedControl';
import { VFO_LABELS } from '../station/lookupMessages';

const VFO_OPTIONS = lookupModeSchema.options.map((mode) => ({ value: mode, label: VFO_LABELS[mode] }));

export const VfoControl = memo(function VfoControl(
  props: Pick<SelectProps<LookupMode>, 'value' | 'onChange'>,
) {
  return <SegmentedControl label="Lookup mode" options={VFO_OPTIONS} {...props} />;
});
