import type { LookupMode } from '@callsign-lookup/core';
import { memo } from 'react';
import { SegmentedControl, type SelectProps } from '../../ui/SegmentedControl';

const VFO_OPTIONS = [
  { value: 'US', label: 'VFO A (US)' },
  { value: 'DX', label: 'VFO B (DX)' },
] as const;

export const VfoControl = memo(function VfoControl(
  props: Pick<SelectProps<LookupMode>, 'value' | 'onChange'>,
) {
  return <SegmentedControl label="Lookup mode" options={VFO_OPTIONS} {...props} />;
});
