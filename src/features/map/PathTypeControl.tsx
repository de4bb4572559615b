import type { PathType } from '@callsign-lookup/core';
import { SegmentedControl, type SelectProps } from '../../ui/SegmentedControl';
import { PATH_TYPE_LABELS } from './describeMap';

const PATH_OPTIONS = (['short', 'long'] as const).map((value) => ({ value, label: PATH_TYPE_LABELS[value] }));

export function PathTypeControl(props: Pick<SelectProps<PathType>, 'value' | 'onChange'>) {
  return <SegmentedControl label="Path" options={PATH_OPTIONS} {...props} />;
}
