import { licensesResponseSchema, OPERATOR_CLASSES, validateCallsignPattern } from '@callsign-lookup/core';
import fc from 'fast-check';
import { createLicense, formatLicenseMembers, generateLicenses } from '../dev/fccArchive';
import { createPostgresLicenseRepository } from '../server/src/licenses/createPostgresLicenseRepository';
import { createMemoryLicenseRepository } from './support/createMemoryLicenseRepository';
import { createTestDatabase } from './support/createTestDatabase';
import { ingestMembers } from './support/ingestMembers';
import { resetFccTables } from './support/resetFccTables';

const UPDATED_AT = new Date('2025-10-05T13:07:00Z');

const LICENSES = [
  {
    callsign: 'K9ZZQ',
    firstName: 'Pat',
    middleInitial: 'Q',
    lastName: 'Sample',
    previousCallsign: 'KD9XYZ',
    frn: '0090000077',
    poBox: '7',
    attentionLine: 'Pat',
  },
  {
    callsign: 'KD9XYZ',
    firstName: 'Pat',
    lastName: 'Sample',
    status: 'C',
    cancellationDate: '2022-03-14',
    frn: '0090000077',
  },
  { callsign: 'K1OB', lastName: "O'Brien", city: 'St. Paul', state: 'mn' },
  { callsign: 'K2OB', lastName: 'OBRIEN', city: 'SAINT PAUL', state: 'MN', operatorClass: 'P' },
  { callsign: 'K3OB', lastName: 'O Brien', nameSuffix: 'Jr', city: 'St Paul', state: 'NE' },
  {
    callsign: 'KP4JM',
    firstName: 'José',
    lastName: 'Muñoz',
    city: 'Mayagüez',
    state: 'PR',
    zip: '006801234',
  },
  { callsign: 'KP4JN', firstName: 'JOSE', lastName: 'MUNOZ', city: 'MAYAGUEZ', state: 'PR', zip: '00680' },
  { callsign: 'N1HY', firstName: 'Mary Ann', lastName: 'Smith-Jones', city: 'Ft. Worth' },
  { callsign: 'N1JJ', firstName: 'John', lastName: 'Johnson', city: 'Fort Worth' },
  { callsign: 'N2JJ', lastName: 'Johnson', city: 'Mt Vernon' },
  { callsign: 'N1MC', lastName: 'Mc Donald', city: 'Mount Vernon' },
  { callsign: 'N2MC', lastName: 'McDonald', city: 'Saint Paul Park' },
  { callsign: 'N1DC', lastName: 'De La Cruz', city: 'N. Las Vegas' },
  { callsign: 'N1SO', lastName: 'Sørensen', city: 'Winston-Salem', hasAmateurRecord: false },
  {
    callsign: 'W5AM',
    clubName: 'Plains A&M "Radio" Club',
    trusteeCallsign: 'K9ZZQ',
    trusteeName: 'Sample, Pat Q',
  },
  { callsign: 'W5PC', clubName: '100% QRP_Group C\\D of St. Croix' },
  { callsign: 'W3HX', lastName: 'First', status: 'E', grantDate: '2000-01-01', lastActionDate: '2025-09-29' },
  { callsign: 'W3HX', lastName: 'Current', grantDate: '2016-01-01' },
  { callsign: 'W3HX', lastName: 'Revoked', status: 'T', grantDate: '2020-01-01' },
  { callsign: 'W3HX', lastName: 'Superseded', grantDate: '2012-01-01' },
  { callsign: 'W3HXA' },
  { callsign: 'N2DL', lastName: 'DELUCA', city: 'Troy' },
  { callsign: 'N3DL', lastName: 'De Luca', city: 'Troy' },
  { callsign: 'W6RS', city: 'Rancho Santa Margari' },
  { callsign: 'W8TW', city: 'Shelby twp' },
  { callsign: 'W7TMP', status: 'C', grantDate: '2020-01-01', previousCallsign: 'W7BCK', frn: '0090000078' },
  { callsign: 'W7BCK', status: 'E', previousCallsign: 'W7TMP', frn: '0090000078' },
  { callsign: '', lastName: 'Uncalled' },
].map((fields, index) =>
  createLicense({
    systemId: index + 1,
    ...(!fields.clubName && { firstName: 'Lee', lastName: 'Other' }),
    ...fields,
  }),
);

const listCallsigns = async (summaries) => (await summaries).map(({ callsign }) => callsign).join(' ');

let database;

beforeAll(async () => {
  database = await createTestDatabase();
});
afterAll(() => database.drop());

async function loadPostgresRepository(licenses, createdAt) {
  await resetFccTables(database.pool);
  if (licenses) await ingestMembers(database.pool, { createdAt, members: formatLicenseMembers(licenses) });
  return createPostgresLicenseRepository(database.pool);
}

describe.each([
  ['in-memory', createMemoryLicenseRepository],
  ['PostgreSQL', loadPostgresRepository],
])('%s license repository', (_name, createRepository) => {
  let repository, initialUpdatedAt;

  beforeAll(async () => {
    initialUpdatedAt = await (await createRepository(null)).findUpdatedAt();
    repository = await createRepository(LICENSES, UPDATED_AT);
  });

  const searchCallsigns = async (criteria) =>
    (await listCallsigns(repository.findByCriteria(criteria, 99, 0))).split(' ').sort().join(' ');

  test('has a date only after an ingest', async () => {
    expect([initialUpdatedAt, await repository.findUpdatedAt()]).toEqual([null, UPDATED_AT]);
  });

  test.each([
    [
      'K9ZZQ',
      [
        'pat sample',
        'Sample, Pat',
        'pat samp',
        'SAMPLE',
        ' Pat  Q.  Sample ',
        'p sample',
        'ｐａｔ',
        'sam\u200Bple',
      ],
    ],
    ['K1OB K2OB K3OB', ["O'Brien", 'O’Brien', 'OBrien', 'o`brien', 'o brien', "lee o'b"]],
    ['N2DL N3DL', ['De Luca', 'deluca', 'lee de luc']],
    ['KP4JM KP4JN', ['José', 'Jose', 'JOSE\u0301 MUÑOZ', 'munoz']],
    ['N1HY', ['smith-jones', 'Smith – Jones', 'jones', 'smithjones', 'mary ann smith']],
    ['N1MC N2MC', ['mcdonald', 'Mc Donald']],
    ['N1DC', ['de la cruz', 'delacruz', 'cruz']],
    ['N1SO', ['sorensen', 'SØRENSEN']],
    ['N1JJ N2JJ', ['john', 'johnson']],
    ['N1JJ', ['john johnson', 'j johnson']],
    ['W5AM', ['plains a&m', 'A & M', 'a and m', '"radio" club', 'club plains', '&']],
    ['W5PC', ['100%', 'qrp_group', 'c\\d', 'saint croix', 'st croix']],
    [
      '',
      [
        '%',
        '_',
        '\\',
        'sam%',
        's_mple',
        'sample %',
        'sample p_t',
        'sample \\',
        "'",
        '"',
        "' OR 1=1 --",
        'ample',
        'pat z sample',
      ],
    ],
    ['', ['superseded', 'revoked', 'uncalled']],
  ])('finds "%s" by the names %j', async (expected, names) => {
    for (const name of names) expect([name, await searchCallsigns({ name })]).toEqual([name, expected]);
  });

  test.each([
    ['K1OB K2OB K3OB', ['St. Paul', 'st paul', 'Saint Paul', 'ST.PAUL']],
    ['K1OB K2OB K3OB N2MC', ['st pa']],
    ['N1HY N1JJ', ['Fort Worth', 'ft worth', 'Ft. Worth']],
    ['N1MC N2JJ', ['Mount Vernon', 'mt. vernon']],
    ['KP4JM KP4JN', ['Mayagüez', 'mayaguez']],
    ['N1DC', ['north las vegas', 'N Las Vegas']],
    ['W6RS', ['Rancho Santa Margarita']],
    ['W8TW', ['Shelby Township', 'shelby twp.']],
    ['N1SO', ['winston salem', 'winston']],
    ['', ['%', 'fort w_rth', '\\', '.', 'paul']],
  ])('finds "%s" by the cities %j', async (expected, cities) => {
    for (const city of cities) expect([city, await searchCallsigns({ city })]).toEqual([city, expected]);
  });

  test.each([
    [{ zip: '00680' }, 'KP4JM KP4JN'],
    [{ state: 'MN' }, 'K1OB K2OB'],
    [{ operClass: 'Technician Plus' }, 'K2OB'],
    [{ name: 'obrien', city: 'st paul', state: 'MN', zip: '62701', operClass: 'Extra' }, 'K1OB'],
    [{ name: 'obrien', state: 'PR' }, ''],
  ])('combines the criteria %j', async (criteria, expected) => {
    expect(await searchCallsigns(criteria)).toBe(expected);
  });

  test('pages in a stable order, with whole-word matches first', async () => {
    expect(await listCallsigns(repository.findByCriteria({ name: 'jo' }, 9, 0))).toBe(
      'N1JJ N2JJ N1HY KP4JM KP4JN',
    );
    expect(await listCallsigns(repository.findByCriteria({ name: 'jo' }, 2, 2))).toBe('N1HY KP4JM');
    expect(await listCallsigns(repository.findByCriteria({ city: 'springfield' }, 3, 1))).toBe(
      'W3HX W3HXA W5AM',
    );
  });

  test('lists each active callsign once, with its current holder', async () => {
    expect(await repository.findByPrefix('W3', 9)).toMatchObject([
      { callsign: 'W3HX', name: 'Current, Lee' },
      { callsign: 'W3HXA' },
    ]);
    expect(await listCallsigns(repository.findByPrefix('N1', 3))).toBe('N1DC N1HY N1JJ');
    for (const prefix of ['KD9', 'K_', '%', '\\'])
      expect(await repository.findByPrefix(prefix, 9)).toEqual([]);
    expect(
      await listCallsigns(repository.findByCallsigns(['W5AM', 'KD9XYZ', 'W3HX', 'N0NE', 'K1OB', 'K2OB'], 3)),
    ).toBe('W5AM W3HX K1OB');
    expect(await repository.findByCallsigns([], 3)).toEqual([]);
  });

  test.each([
    ['K?OB', 'K1OB K2OB K3OB'],
    ['*MC', 'N1MC N2MC'],
    ['W*X', 'W3HX'],
    ['*HX*', 'W3HX W3HXA'],
    ['?3??', 'K3OB N3DL W3HX'],
    ['K*4*J?', 'KP4JM KP4JN'],
    ['N1*', 'N1DC N1HY N1JJ N1MC'],
    ['W5AM', 'W5AM'],
    ['*XYZ', ''],
  ])('matches %s', async (pattern, expected) => {
    expect(await listCallsigns(repository.findByPattern(pattern, 4))).toBe(expected);
  });

  test('returns every license of a callsign, the active one first and then by grant date', async () => {
    const names = (await repository.findHistory('W3HX')).map(({ name }) => name.split(',')[0]);
    expect(names).toEqual(['Current', 'Superseded', 'Revoked', 'First']);
    expect(await repository.findHistory('W7BCK')).toMatchObject([{ successorCallsign: null }]);
    expect(await repository.findHistory('N0NE')).toEqual([]);
    expect(await repository.findHistory('KD9XYZ')).toMatchObject([
      { status: 'C', cancellationDate: '2022-03-14', successorCallsign: 'K9ZZQ' },
    ]);
    expect(await repository.findHistory('W5AM')).toMatchObject([
      { type: 'CLUB', operClass: null, trusteeCallsign: 'K9ZZQ', trusteeName: 'Sample, Pat Q' },
    ]);
    expect(await repository.findHistory('N1SO')).toMatchObject([{ name: 'Sørensen, Lee', operClass: null }]);
    expect(licensesResponseSchema.shape.licenses.parse(await repository.findHistory('K9ZZQ'))).toEqual([
      {
        id: 1,
        callsign: 'K9ZZQ',
        name: 'Sample, Pat Q',
        type: 'PERSON',
        street: '12 Elm St',
        poBox: '7',
        attentionLine: 'Pat',
        city: 'Springfield',
        state: 'IL',
        zip: '62701',
        operClass: 'Extra',
        status: 'A',
        frn: '0090000077',
        grantDate: '2022-03-14',
        expiryDate: '2032-03-14',
        cancellationDate: null,
        lastActionDate: '2022-03-14',
        previousCallsign: 'KD9XYZ',
        successorCallsign: null,
        trusteeCallsign: null,
        trusteeName: null,
      },
    ]);
  });
});

test('both repositories give the same answer to arbitrary queries', async () => {
  const licenses = [...LICENSES, ...generateLicenses({ count: 1_200, seed: 3, date: '2025-10-01' })];
  const memoryRepository = createMemoryLicenseRepository(licenses);
  const postgresRepository = await loadPostgresRepository(licenses, UPDATED_AT);

  const license = fc.noBias(fc.constantFrom(...licenses.filter(({ callsign }) => callsign)));
  const length = fc.integer({ min: 1, max: 9 });
  const criteria = fc
    .tuple(license, length, length)
    .chain(([{ firstName, lastName, city, state, zip }, firstLength, lastLength]) =>
      fc.record(
        {
          name: fc.oneof(
            fc.constantFrom(
              lastName.slice(0, lastLength),
              `${firstName.slice(0, firstLength)} ${lastName.slice(0, lastLength)}`,
            ),
            fc.constant(firstName.slice(0, 1)),
            fc.string({ unit: 'binary' }),
          ),
          city: fc.constantFrom(city, city.slice(0, firstLength)),
          state: fc.constant(state.toUpperCase()),
          zip: fc.constant(zip.slice(0, 5)),
          operClass: fc.constantFrom(...OPERATOR_CLASSES),
        },
        { requiredKeys: [] },
      ),
    );
  const sparseCriteria = fc
    .tuple(
      criteria,
      fc.subarray(['name', 'city', 'state', 'zip', 'operClass'], { minLength: 1, maxLength: 3 }),
    )
    .map(([values, fields]) => Object.fromEntries(fields.map((field) => [field, values[field]])))
    .filter((values) => Object.values(values).some(Boolean));
  const pattern = fc
    .tuple(license, fc.array(fc.constantFrom('', '?', '*', '*'), { minLength: 6, maxLength: 6 }))
    .map(
      ([{ callsign }, wildcards]) =>
        validateCallsignPattern(callsign.replace(/./g, (character, index) => wildcards[index] || character))
          .pattern,
    )
    .filter(Boolean);
  const call = fc.oneof(
    {
      weight: 3,
      arbitrary: fc.tuple(
        fc.constant('findByCriteria'),
        sparseCriteria,
        fc.constant(25),
        fc.constantFrom(0, 0, 3),
      ),
    },
    { weight: 3, arbitrary: fc.tuple(fc.constant('findByPattern'), pattern, length) },
    fc.tuple(
      fc.constant('findByPrefix'),
      license.map(({ callsign }) => callsign.slice(0, 2)),
      length,
    ),
    fc.tuple(
      fc.constant('findHistory'),
      license.map(({ callsign }) => callsign),
    ),
  );
  await fc.assert(
    fc.asyncProperty(call, async ([methodName, ...parameters]) => {
      expect(await postgresRepository[methodName](...parameters)).toEqual(
        await memoryRepository[methodName](...parameters),
      );
    }),
    { seed: 5, numRuns: 400 },
  );
});
