import { Card } from '../../ui/Card';
import { DefinitionList, DefinitionListLink } from './DefinitionList';
import { LICENSE_NOTICES } from './generated/licenseNotices';

const SOURCES_BY_SUBJECT = {
  'US licenses': 'FCC Universal Licensing System, directly and through Callook',
  'DX callbook': 'Data provided by HamQTH.com',
  'Band conditions': 'HamQSL.com (N0NBH)',
  'Band outlook': 'Fitted to VOACAP (NTIA/ITS), with sunspot predictions from NOAA SWPC',
  'Prefixes and zones': 'Big CTY by Jim Reisert, AD1C, packaged by Ham2K',
  'LoTW activity': 'ARRL Logbook of The World',
  Maps: 'Natural Earth, the US Census Bureau and GeoNames',
  'ZIP code centers': 'US Census Bureau and GeoNames',
  'Magnetic declination': 'World Magnetic Model 2025 (NOAA NCEI and the British Geological Survey)',
};

export function DataCreditsCard() {
  return (
    <Card title="Data credits">
      <DefinitionList textsByTitle={SOURCES_BY_SUBJECT} />
      <DefinitionListLink title="Copyright notices" textsByTitle={LICENSE_NOTICES} />
    </Card>
  );
}
