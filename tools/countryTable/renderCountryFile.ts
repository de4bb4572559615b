import { BIGCTY, type CFMatch } from '@ham2k/lib-country-files';

function formatEntry(text: string, { c: cqZone, i: ituZone }: CFMatch): string {
  return text + (cqZone ? `(${cqZone})` : '') + (ituZone ? `[${ituZone}]` : '');
}

/**
 * Writes the Big CTY release in `@ham2k/lib-country-files` in the format of cty.csv, which that package does not
 * ship. `releaseDate` (`YYYY-MM-DD`) replaces the release's own date.
 */
export function renderCountryFile(releaseDate?: string): string {
  const entriesByEntity: Record<string, string[]> = {};
  const indexes = [
    ['', { ...BIGCTY.prefix, ...BIGCTY.prefixWAE }],
    ['=', { ...BIGCTY.exact, ...BIGCTY.exactWAE }],
  ] as const;
  for (const [marker, matches] of indexes) {
    for (const [text, match] of Object.entries(matches)) {
      (entriesByEntity[match.p] ??= []).push(formatEntry(marker + text, match));
    }
  }
  const countryFile = Object.values(BIGCTY.entities)
    .map(({ entityPrefix, name, dxccCode, continent, cqZone, ituZone, lat, lon, tz }) => {
      const utcOffset = tz.replace(/^GMT\+?/, '');
      const entryList = (entriesByEntity[entityPrefix] ?? []).join(' ');
      return `${[entityPrefix, name, dxccCode, continent, cqZone, ituZone, lat, lon, utcOffset, entryList].join()};\r\n`;
    })
    .join('');
  return releaseDate
    ? countryFile.replace(/=VER\d{8}/, `=VER${releaseDate.replaceAll('-', '')}`)
    : countryFile;
}
