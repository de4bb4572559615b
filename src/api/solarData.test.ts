import { sunspotForecastSchema } from '@callsign-lookup/core';
import fc from 'fast-check';
import { formatSolarReport } from '../../dev/services/solarReportXml';
import { insertText } from '../../test/support/insertText';
import { parseSolarReport } from './solarReport';
import { parseSunspotForecast } from './spaceWeather';

const NOW = Date.parse('2027-01-07T12:00:00Z');
const REPORT = formatSolarReport({
  updated: ' 03 Mar 2026 0417 GMT',
  solarFlux: '152',
  aIndex: ' 0',
  kIndex: ' 0',
  conditionsByRange: { '20m-17m': { day: 'Good', night: 'Poor' } },
});
const SNAPSHOT = {
  solarFlux: 152,
  aIndex: 0,
  kIndex: 0,
  bands: [
    { range: '20m-17m', time: 'day', condition: 'Good' },
    { range: '20m-17m', time: 'night', condition: 'Poor' },
  ],
  updatedAt: '2026-03-03T04:17:00Z',
  fetchedAt: NOW,
};

describe('parseSolarReport', () => {
  test.each([
    ['the usual form', REPORT],
    ['a byte order mark, leading blank lines and CRLF', `\uFEFF\n${REPORT}\n`.replaceAll('\n', '\r\n')],
    ['other capitals', REPORT.replace('Good', ' GOOD ').replace('Mar', 'MAR').replace('"day"', '"Day"')],
    ['an added attribute', REPORT.replace('<solarflux>', '<solarflux unit="sfu">')],
  ])('reads zero indices, band names and the hour of the update from %s', (_name, xml) => {
    expect(parseSolarReport(xml, NOW)).toEqual(SNAPSHOT);
  });

  test.each(['No Report', 'NoRpt', '', '  ', '-1'])(
    'reads "%s" as a missing value in every element',
    (text) => {
      const xml = formatSolarReport({
        updated: text,
        solarFlux: text,
        aIndex: text,
        kIndex: text,
        conditionsByRange: { '20m-17m': { day: 'Good', night: text } },
      });
      expect(parseSolarReport(xml, NOW)).toMatchObject({
        solarFlux: null,
        aIndex: null,
        kIndex: null,
        updatedAt: null,
        bands: [{ condition: 'Good' }, { condition: null }],
      });
    },
  );

  test.each([
    ['a day that does not exist', REPORT.replace('03 Mar', '30 Feb'), { updatedAt: null }],
    ['a K index above 9', REPORT.replace('<kindex> 0', '<kindex>12'), { kIndex: null }],
    ['an absent element', REPORT.replace(/<aindex>.*/, ''), { aIndex: null }],
    ['an empty band list', REPORT.replace(/<band.*/g, ''), { bands: [] }],
    ['a single band', REPORT.replace(/<band.*night.*/, ''), { bands: [SNAPSHOT.bands[0]] }],
  ])('keeps the other values of a report with %s', (_name, xml, expectedChanges) => {
    expect(parseSolarReport(xml, NOW)).toEqual({ ...SNAPSHOT, ...expectedChanges });
  });

  test.each([
    ['HTML', '<!DOCTYPE html><html><body>Service unavailable</body></html>'],
    ['JSON', '{"solar":{}}'],
    [
      'a report without values',
      formatSolarReport({ solarFlux: '', aIndex: '', kIndex: '', conditionsByRange: {} }),
    ],
    ['an oversized body', REPORT + ' '.repeat(100_000)],
  ])('rejects %s', (_name, body) => {
    expect(() => parseSolarReport(body, NOW)).toThrow();
  });

  test('rejects truncated reports and arbitrary text', () => {
    const truncatedArbitrary = fc.nat(REPORT.length - 1).map((length) => REPORT.slice(0, length));
    fc.assert(
      fc.property(fc.oneof(truncatedArbitrary, fc.string({ unit: 'binary' })), (body) => {
        expect(() => parseSolarReport(body, NOW)).toThrow();
      }),
      { seed: 1, numRuns: 300, examples: [[REPORT.slice(0, -1)], [REPORT.replace('</solar>', '')]] },
    );
  });
});

describe('parseSunspotForecast', () => {
  const formatRows = (numbersByMonth) =>
    JSON.stringify(
      Object.entries(numbersByMonth).map(([month, value]) => ({
        'time-tag': month,
        predicted_ssn: value,
        high_ssn: 99,
      })),
    );

  test('keeps 0 and numeric text, and omits missing values', () => {
    expect(
      parseSunspotForecast(
        formatRows({
          '2026-12': -1,
          '2027-01': 81.4,
          '2027-02': null,
          '2027-03': '',
          '2027-04': '77.5',
          '2033-01': 0,
        }),
        NOW,
      ),
    ).toEqual({
      sunspotNumberByMonth: { '2027-01': 81.4, '2027-04': 77.5, '2033-01': 0 },
      fetchedAt: NOW,
    });
  });

  test.each([
    ['HTML', '<html></html>'],
    ['truncated JSON', formatRows({ '2027-01': 81.4 }).slice(0, -2)],
    ['an empty list', '[]'],
    ['another product', '[{"time_tag":"2027-01-07T00:00:00","Kp":2}]'],
    ['a forecast without the current month', formatRows({ '2026-12': 85, '2027-01': -1 })],
  ])('rejects %s', (_name, body) => {
    expect(() => parseSunspotForecast(body, NOW)).toThrow();
  });

  test('arbitrary text is rejected or gives a forecast that the device store accepts', () => {
    const validBody = formatRows({ '2027-01': 81.4, '2027-02': '77.5' });
    const textArbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.json(), fc.integer().map(String));
    const property = fc.property(textArbitrary, fc.nat(validBody.length), (text, index) =>
      [text, insertText(validBody, index, text), formatRows({ '2027-01': text })].every((body) => {
        try {
          const forecast = parseSunspotForecast(body, NOW);
          return (
            sunspotForecastSchema.safeParse(forecast).success && '2027-01' in forecast.sunspotNumberByMonth
          );
        } catch (error) {
          return /^(Syntax|Zod)Error$/.test(error.name) || error.message.includes('lacks the current month');
        }
      }),
    );
    fc.assert(property, { seed: 1, examples: [['1e999', 0]], numRuns: 300 });
  });
});
