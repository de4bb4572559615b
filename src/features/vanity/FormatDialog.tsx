import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { layout } from '../../ui/layout';
import { SectionHeading } from '../../ui/SectionHeading';
import { SegmentedControl } from '../../ui/SegmentedControl';

const FORMAT_OPTIONS = ['1×2', '2×1', '2×2', '1×3', '2×3'].map((format) => ({
  value: format,
  label: format,
  accessibleLabel: format.replace('×', ' by '),
}));
const DIGIT_OPTIONS = Array.from('1234567890', (digit) => ({ value: `area ${digit}`, label: digit }));
const REGION_OPTIONS = ['Alaska', 'Caribbean', 'Pacific'].map((region) => ({ value: region, label: region }));

interface FormatDialogProps {
  /** Receives a pattern such as "1×2 in area 4". */
  onSubmit: (pattern: string) => void;
  onClose: () => void;
}

export function FormatDialog({ onSubmit, onClose }: FormatDialogProps) {
  const [format, setFormat] = useState(FORMAT_OPTIONS[0]!.value);
  const [selectedArea, setSelectedArea] = useState<string>();
  // Alaska, the Caribbean and the Pacific have only two-letter prefixes.
  const areaOptions = format.startsWith('2') ? [...DIGIT_OPTIONS, ...REGION_OPTIONS] : DIGIT_OPTIONS;
  const area = (areaOptions.find(({ value }) => value === selectedArea) ?? areaOptions[0]!).value;
  return (
    <Dialog title="Browse by format" onClose={onClose}>
      <View style={layout.stack}>
        <View style={layout.tightStack}>
          <SectionHeading title="Letters before × after the digit" />
          <SegmentedControl label="Format" options={FORMAT_OPTIONS} value={format} onChange={setFormat} />
        </View>
        <View style={layout.tightStack}>
          <SectionHeading title="Call area" />
          <SegmentedControl label="Call area" options={areaOptions} value={area} onChange={setSelectedArea} />
        </View>
        <Button variant="primary" label="List calls" onPress={() => onSubmit(`${format} in ${area}`)} />
      </View>
    </Dialog>
  );
}
