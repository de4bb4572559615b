import { useDeviceStore, useSetting } from '../../store/hooks';
import { Card } from '../../ui/Card';
import { SegmentedControl } from '../../ui/SegmentedControl';

const UNIT_OPTIONS = [
  { value: 'mi', label: 'Miles' },
  { value: 'km', label: 'Kilometers' },
] as const;

export function UnitsCard() {
  const { settings } = useDeviceStore();
  return (
    <Card title="Units">
      <SegmentedControl
        label="Units"
        options={UNIT_OPTIONS}
        value={useSetting('units')}
        onChange={(units) => settings.update({ units })}
      />
    </Card>
  );
}
