/** The text of each element, as the feed writes it. */
interface SolarReportFields {
  updated?: string;
  solarFlux?: string;
  aIndex?: string;
  kIndex?: string;
  conditionsByRange?: Record<string, { day: string; night: string }>;
}

const SAMPLE_CONDITIONS = {
  '80m-40m': { day: 'Fair', night: 'Good' },
  '30m-20m': { day: 'Good', night: 'Good' },
  '17m-15m': { day: 'Good', night: 'Fair' },
  '12m-10m': { day: 'Fair', night: 'Poor' },
};

/** Formats as " 09 Sep 2026 0322 GMT". */
function formatUpdateTime(date: Date): string {
  return date.toUTCString().replace(/^\w+,(.+ \d\d):(\d\d):\d\d/, '$1$2');
}

/** Returns a report in HamQSL.com's format, with a sample value for each omitted field. */
export function formatSolarReport({
  updated = formatUpdateTime(new Date()),
  solarFlux = '138',
  aIndex = ' 7',
  kIndex = ' 2',
  conditionsByRange = SAMPLE_CONDITIONS,
}: SolarReportFields = {}): string {
  const bandElements = (['day', 'night'] as const).flatMap((time) =>
    Object.entries(conditionsByRange).map(
      ([range, conditions]) => `<band name="${range}" time="${time}">${conditions[time]}</band>`,
    ),
  );
  return `<?xml version="1.0" encoding="UTF-8" ?>
<solar>
  <solardata>
    <source url="https://solar.example">Sample data</source>
    <updated>${updated}</updated>
    <solarflux>${solarFlux}</solarflux>
    <aindex>${aIndex}</aindex>
    <kindex>${kIndex}</kindex>
    <kindexnt>No Report</kindexnt>
    <sunspots>164</sunspots>
    <calculatedconditions>
      ${bandElements.join('\n      ')}
    </calculatedconditions>
    <fof2></fof2>
    <muf>NoRpt</muf>
  </solardata>
</solar>`;
}
