import { buffer } from 'node:stream/consumers';
import yauzl from 'yauzl';
import { getCallsign } from './callsigns';
import {
  buildArchive,
  createApplication,
  createLicense,
  createSampleData,
  formatApplicationMembers,
  formatLicenseMembers,
  generateLicenseChanges,
  generateLicenses,
  SAMPLE_CALLSIGNS,
} from './index';

const CREATED_AT = new Date('2025-10-01T12:00:23Z');
const WEEKLY = { count: 20_000, seed: 7, date: '2025-10-01' };

async function readMembers(content) {
  const zipFile = await yauzl.fromBufferPromise(await buildArchive({ createdAt: CREATED_AT, ...content }));
  const members = {};
  for await (const entry of zipFile.eachEntry())
    members[entry.fileName] = (await buffer(await zipFile.openReadStreamPromise(entry))).toString('latin1');
  return members;
}

/** Returns the non-empty fields of a member's first record by their 1-based position, and the field count. */
function readFields(member) {
  const fields = member.slice(0, member.indexOf('\r\n')).split('|');
  const entries = fields.map((value, index) => [index + 1, value]).filter(([, value]) => value !== '');
  return { fieldCount: fields.length, ...Object.fromEntries(entries) };
}

function listFrequencies(values) {
  const counts = new Map();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts.values()].sort((first, second) => second - first).map((count) => count / values.length);
}

describe('archive', () => {
  test('writes license fields at the documented positions, in Latin-1', async () => {
    const license = createLicense({
      systemId: 5,
      callsign: 'K9ZZQ',
      status: 'C',
      cancellationDate: '2024-02-29',
      firstName: 'José',
      previousCallsign: 'KD9XYZ',
      poBox: '73',
    });
    const members = await readMembers({ members: formatLicenseMembers([license]) });
    // prettier-ignore
    expect([members['HD.dat'], members['EN.dat'], members['AM.dat']].map(readFields)).toMatchObject([
      { fieldCount: 59, 2: '5', 5: 'K9ZZQ', 6: 'C', 8: '03/14/2022', 9: '03/14/2032', 10: '02/29/2024', 44: '02/29/2024' },
      { fieldCount: 30, 8: 'Sample, José', 9: 'José', 11: 'Sample', 16: '12 Elm St', 19: '62701', 20: '73', 24: 'I' },
      { fieldCount: 18, 5: 'K9ZZQ', 6: 'E', 16: 'KD9XYZ' },
    ]);
    expect(members.counts).toMatch(
      /^File Creation Date: Wed Oct {2}1 08:00:23 EDT 2025\r\n[^]* 3 total\r\n$/,
    );
  });

  test('writes application fields at the documented positions', async () => {
    const application = createApplication({ systemId: 9, requestedCallsigns: ['K1VAN', 'W4SK'] });
    const members = await readMembers({ members: formatApplicationMembers([application]) });
    expect([members['AD.dat'], members['VC.dat']].map(readFields)).toMatchObject([
      { fieldCount: 31, 3: '0000000009', 5: 'MD', 6: '2', 11: '09/23/2025' },
      { fieldCount: 6, 3: '0000000009', 5: '1', 6: 'K1VAN' },
    ]);
  });

  test('omits empty members', async () => {
    const createdAt = new Date('2024-02-11T22:16:11Z');
    expect(await readMembers({ createdAt, members: formatLicenseMembers([]) })).toEqual({
      counts: 'File Creation Date: Sun Feb 11 17:16:11 EST 2024\r\n',
    });
  });

  test('rejects when a member throws', async () => {
    const HD = {
      *[Symbol.iterator]() {
        yield 'HD|1';
        throw new Error('member failed');
      },
    };
    await expect(buildArchive({ createdAt: CREATED_AT, members: { HD } })).rejects.toThrow('member failed');
  });
});

describe('generateLicenses', () => {
  const licenses = [...generateLicenses(WEEKLY)];
  const activeLicenses = licenses.filter(({ status }) => status === 'A');

  test('depends only on the seed', () => {
    expect([...generateLicenses({ ...WEEKLY, count: 100 })]).toEqual(licenses.slice(0, 100));
    expect([...generateLicenses({ ...WEEKLY, count: 100, seed: 8 })]).not.toEqual(licenses.slice(0, 100));
  });

  test('has the record size of the real archive, and half of its licenses are active', () => {
    const lines = Object.values(formatLicenseMembers(licenses)).flatMap((member) => [...member]);
    const fullSizeMegabytes = (lines.join('\r\n').length / WEEKLY.count) * 1.7;
    expect(Math.abs(fullSizeMegabytes - 530)).toBeLessThan(10);
    expect(new Set(activeLicenses.map(({ callsign }) => callsign)).size).toBe(WEEKLY.count / 2);
  });

  test('has no action after its date', () => {
    expect(licenses.filter(({ lastActionDate }) => lastActionDate > WEEKLY.date)).toEqual([]);
  });

  test.each([
    ['lastName', 0.006, 0.012],
    ['firstName', 0.025, 0.04],
    ['city', 0.003, 0.012],
  ])('skews %s', (field, minimumShare, maximumShare) => {
    const frequencies = listFrequencies(
      licenses.map((license) => license[field].toUpperCase()).filter(Boolean),
    );
    expect(frequencies[0]).toBeGreaterThan(minimumShare);
    expect(frequencies[0]).toBeLessThan(maximumShare);
    expect(frequencies.length).toBeGreaterThan(2_000);
  });

  test('keeps callsigns distinct after the short formats are exhausted', () => {
    const callsigns = Array.from({ length: 200_000 }, (_, index) => getCallsign(index * 43));
    expect(new Set(callsigns).size).toBe(callsigns.length);
  });

  test('a daily changes distinct active licenses of the weekly', () => {
    const changes = [...generateLicenseChanges(WEEKLY, { count: 700, date: '2025-10-02' })];
    const callsignsById = new Map(activeLicenses.map(({ systemId, callsign }) => [systemId, callsign]));
    expect(new Set(changes.map(({ systemId }) => systemId)).size).toBe(700);
    for (const change of changes)
      expect(change).toMatchObject({
        callsign: callsignsById.get(change.systemId),
        lastActionDate: '2025-10-02',
      });
  });
});

test('the sample data has its special cases', () => {
  const { licenses } = createSampleData('2028-02-29');
  const activeLicenses = licenses.filter(({ status }) => status === 'A');
  const activeCallsigns = activeLicenses.map(({ callsign }) => callsign);
  expect(new Set(activeCallsigns).size).toBe(activeLicenses.length);
  expect(activeCallsigns.filter((callsign) => callsign.startsWith('W1A')).length).toBeGreaterThan(10);
  expect(
    activeLicenses.filter(({ state, operatorClass }) => state === 'CT' && operatorClass === 'E').length,
  ).toBeGreaterThan(50);
  expect(licenses.filter(({ callsign }) => callsign === SAMPLE_CALLSIGNS.threeHolders)).toHaveLength(3);
  expect(licenses.filter(({ callsign }) => callsign === SAMPLE_CALLSIGNS.neverLicensed)).toEqual([]);
});
