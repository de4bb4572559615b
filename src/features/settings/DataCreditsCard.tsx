import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Dialog } from '../../ui/Dialog';
import { LinkRow } from '../../ui/LinkRow';
import { LICENSE_NOTICES } from './generated/licenseNotices';

const SOURCES_BY_SUBJECT = {
  'US licenses': 'FCC Universal Licensing System, directly and through Callook',
  'DX callbook': 'Data provided by HamQTH.com',
  'Band conditions': 'HamQSL.com (N0NBH)',
  'Band outlook': 'Fitted to VOACAP (NTIA/ITS), with sunspot predictions from NOAA SWPC',
  'Prefixes and zones': 'Big CTY by Jim Reisert, AD1C, packaged by Ham2K',
  'LoTW activity': 'ARRL Logbook of The World',
  Maps: 'Natural Earth, the US Census Bureau and GeoNames',
  'ZIP code centres': 'US Census Bureau and GeoNames',
  'Magnetic declination': 'World Magnetic Model 2025 (NOAA NCEI and the British Geological Survey)',
};

function DefinitionList({ textsByTitle }: { textsByTitle: Record<string, string> }) {
  return Object.entries(textsByTitle).map(([title, text]) => (
    <View key={title} accessible>
      <AppText>{title}</AppText>
      <AppText variant="small" tone="secondary">
        {text}
      </AppText>
    </View>
  ));
}

export function DataCreditsCard() {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <Card title="Data credits">
      <DefinitionList textsByTitle={SOURCES_BY_SUBJECT} />
      <LinkRow title="Copyright notices" onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <Dialog title="Copyright notices" onClose={() => setIsDialogOpen(false)}>
          <DefinitionList textsByTitle={LICENSE_NOTICES} />
        </Dialog>
      )}
    </Card>
  );
}
