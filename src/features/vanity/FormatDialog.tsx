import { formatQuantity, US_CALL_AREA_STATES } from '@callsign-lookup/core';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Dialog } from '../../ui/Dialog';
import { layout } from '../../ui/layout';
import { LinkRow } from '../../ui/LinkRow';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { spellFormat } from './vanityMessages';

const FORMAT_OPTIONS = ['1×2', '2×1', '2×2', '1×3', '2×3'].map((format) => ({
  value: format,
  label: format,
  accessibleLabel: spellFormat(format),
}));

const CONTIGUOUS_AREAS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 0].map((digit) => ({
  title: `Area ${digit}`,
  subtitle: US_CALL_AREA_STATES[digit]!.join(', '),
}));

/** These have only two-letter prefixes. */
const OUTLYING_AREAS = [
  { title: 'Alaska', subtitle: 'AK' },
  { title: 'Caribbean', subtitle: 'PR, VI' },
  { title: 'Pacific', subtitle: 'AS, GU, HI, MP' },
];

interface FormatDialogProps {
  /** Receives a pattern such as "1×2 in Area 4". */
  onSubmit: (pattern: string) => void;
  onClose: () => void;
}

export function FormatDialog({ onSubmit, onClose }: FormatDialogProps) {
  const [format, setFormat] = useState(FORMAT_OPTIONS[0]!.value);
  const prefixLength = Number(format[0]);
  return (
    <Dialog title="Browse by format" onClose={onClose}>
      <View style={layout.tightStack}>
        <SegmentedControl label="Format" options={FORMAT_OPTIONS} value={format} onChange={setFormat} />
        <AppText variant="small" tone="secondary">
          {`${formatQuantity(prefixLength, 'letter')}, a digit and ${formatQuantity(Number(format[2]), 'letter')}, in:`}
        </AppText>
      </View>
      <View style={layout.tightStack}>
        {[...CONTIGUOUS_AREAS, ...OUTLYING_AREAS].map((area) => (
          <LinkRow
            key={area.title}
            {...area}
            disabled={prefixLength === 1 && OUTLYING_AREAS.includes(area)}
            onPress={() => onSubmit(`${format} in ${area.title}`)}
          />
        ))}
      </View>
    </Dialog>
  );
}
