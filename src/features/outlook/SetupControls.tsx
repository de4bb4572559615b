import { ANTENNA_TYPES, OPERATING_MODES, type AntennaType, type OperatingSetup } from '@callsign-lookup/core';
import { View } from 'react-native';
import { useDeviceStore } from '../../store/hooks';
import { AppText } from '../../ui/AppText';
import { layout } from '../../ui/layout';
import { SectionHeading } from '../../ui/SectionHeading';
import { SegmentedControl, type SelectProps } from '../../ui/SegmentedControl';
import { ANTENNA_LABELS } from './outlookText';

const MODE_OPTIONS = OPERATING_MODES.map((value) => ({ value, label: value }));
const POWER_OPTIONS = [5, 20, 100, 500, 1500].map((value) => ({
  value,
  label: String(value),
  accessibleLabel: `${value} watts`,
}));
const ANTENNA_OPTIONS = ANTENNA_TYPES.map((value) => ({ value, label: ANTENNA_LABELS[value] }));

const ANTENNA_DESCRIPTIONS: Record<AntennaType, string> = {
  compromise: 'A mobile whip, small loop or indoor antenna.',
  wire: 'A dipole, end-fed wire or full-size vertical.',
  beam: 'A three-element beam on 20 to 10\u00A0m, and a wire on the lower bands.',
};

function SetupField<Value>(props: SelectProps<Value>) {
  return (
    <View style={layout.tightStack}>
      <SectionHeading title={props.label} />
      <SegmentedControl {...props} />
    </View>
  );
}

export function SetupControls({ setup }: { setup: OperatingSetup }) {
  const { settings } = useDeviceStore();
  return (
    <>
      <SetupField
        label="Mode"
        options={MODE_OPTIONS}
        value={setup.mode}
        onChange={(outlookMode) => settings.update({ outlookMode })}
      />
      <SetupField
        label="Power in watts"
        options={POWER_OPTIONS}
        value={setup.powerWatts}
        onChange={(outlookPowerWatts) => settings.update({ outlookPowerWatts })}
      />
      <View style={layout.tightStack}>
        <SetupField
          label="Antenna"
          options={ANTENNA_OPTIONS}
          value={setup.antenna}
          onChange={(outlookAntenna) => settings.update({ outlookAntenna })}
        />
        <AppText variant="caption" tone="muted">
          {ANTENNA_DESCRIPTIONS[setup.antenna]}
        </AppText>
      </View>
    </>
  );
}
