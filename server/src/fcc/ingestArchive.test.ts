import {
  createApplication,
  createLicense,
  formatApplicationMembers,
  formatLicenseMembers,
  generateLicenseChanges,
  generateLicenses,
} from '../../../dev/fccArchive';
import { blockIndexBuilds } from '../../../test/support/blockIndexBuilds';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { ingestMembers } from '../../../test/support/ingestMembers';
import { resetFccTables } from '../../../test/support/resetFccTables';
import { startDatabaseProxy } from '../../../test/support/startDatabaseProxy';
import { waitUntil } from '../../../test/support/waitUntil';
import { createJobPool } from '../database/pools';
import { createPostgresLicenseRepository } from '../licenses/createPostgresLicenseRepository';
import { createLogger } from '../logger';

const LICENSES = ['K1AAA', 'K1BBB', 'K1CCC', 'K1DDD', 'K1EEE'].map((callsign, index) =>
  createLicense({ systemId: index + 1, callsign }),
);
const RENAMED_LICENSES = LICENSES.map((license) => ({ ...license, lastName: 'Renamed' }));

let database, pool, repository;

beforeAll(async () => {
  database = await createTestDatabase();
  pool = database.pool;
  repository = createPostgresLicenseRepository(pool);
});
afterAll(() => database.drop());
beforeEach(() => resetFccTables(pool));

const getTime = (day) => new Date(Date.UTC(2025, 9, day, 12));

function listLines(licenses) {
  return Object.fromEntries(
    Object.entries(formatLicenseMembers(licenses)).map(([recordType, lines]) => [recordType, [...lines]]),
  );
}

function ingestWeekly(day, licenses, options = {}) {
  return ingestMembers(pool, { createdAt: getTime(day), members: listLines(licenses), ...options });
}

function ingestDaily(day, licenses, options = {}) {
  return ingestWeekly(day, licenses, { fileName: 'l_am_mon.zip', ...options });
}

async function readServedRows() {
  const { rows } = await pool.query(`
    SELECT licenses::text AS row FROM licenses
    UNION ALL SELECT license_names::text FROM license_names
    UNION ALL SELECT id::text FROM superseded_licenses
    UNION ALL SELECT stem || unnest(string_to_array(trim(endings), ' ')) FROM callsign_stems`);
  return rows.map(({ row }) => row).sort();
}

async function searchCallsigns(name) {
  return (await repository.findByCriteria({ name }, 100, 0)).map(({ callsign }) => callsign);
}

/** Asserts that `runIngest` fails with `message`, and changes neither the served rows nor their date. */
async function expectFailureWithoutChange(runIngest, message) {
  const previousState = [await readServedRows(), await repository.findUpdatedAt()];
  await expect(runIngest()).rejects.toThrow(message);
  expect([await readServedRows(), await repository.findUpdatedAt()]).toEqual(previousState);
}

describe('weekly archive', () => {
  test('replaces the data with logged tables that have the indexes of the migrations', async () => {
    const readCatalog = async () =>
      (
        await pool.query(`SELECT oid::regclass::text, relpersistence, pg_get_indexdef(oid) FROM pg_class
                          WHERE relnamespace::regnamespace::text IN (current_schema(), 'fcc_staging') ORDER BY 1`)
      ).rows;
    const migratedCatalog = await readCatalog();
    await ingestDaily(1, LICENSES);
    const summary = await ingestWeekly(5, RENAMED_LICENSES.slice(1));

    expect(summary).toEqual({
      dataset: 'licenses',
      period: 'weekly',
      createdAt: getTime(5),
      recordCount: 4,
      malformedCount: 0,
      warnings: [],
    });
    expect(await searchCallsigns('renamed')).toEqual(['K1BBB', 'K1CCC', 'K1DDD', 'K1EEE']);
    expect(await searchCallsigns('sample')).toEqual([]);
    expect(await repository.findUpdatedAt()).toEqual(getTime(5));
    expect(await readCatalog()).toEqual(migratedCatalog);
    // PostgreSQL empties an unlogged table after a crash.
    expect(
      migratedCatalog.filter(
        ({ oid, relpersistence }) => /licens|stems|fcc_/.test(oid) && relpersistence !== 'p',
      ),
    ).toEqual([]);
  });

  test('gives the same rows for any row order and line terminator', async () => {
    const { HD, EN, AM } = listLines(generateLicenses({ count: 3_000, seed: 1, date: '2025-10-01' }));
    await ingestWeekly(5, [], { members: { HD, EN, AM } });
    const expectedRows = await readServedRows();
    const compareNames = (a, b) => a.split('|')[7].localeCompare(b.split('|')[7]);
    const members = {
      EN: Buffer.from(EN.toSorted(compareNames).join('\n'), 'latin1'),
      HD: HD.toReversed(),
      AM: [...AM.slice(999), ...AM.slice(0, 999)],
    };
    expect(await ingestWeekly(12, [], { members })).toMatchObject({ recordCount: 3_000, malformedCount: 0 });
    expect(await readServedRows()).toEqual(expectedRows);
  });

  test('reports malformed rows and loads the rest', async () => {
    const members = listLines(LICENSES);
    members.HD[0] = members.HD[0].replace('03/14/2022', '02/30/2022');
    members.EN[1] = members.EN[1].replace('Elm St', 'Elm|St');
    members.AM[2] = members.AM[2].replace('|E|', '|Z|');
    members.EN.push(members.EN[3]);
    expect(await ingestWeekly(5, [], { members })).toMatchObject({
      recordCount: 4,
      malformedCount: 6,
      warnings: [
        'HD.dat line 1: field 8 is not a date in the form MM/DD/YYYY',
        'AM.dat line 1: license 1 has no HD record',
        'AM.dat line 3: field 6 is not an operator class',
        'EN.dat line 1: license 1 has no HD record',
        'EN.dat line 2: has 31 fields instead of 30',
        'EN.dat line 6: repeats license 4',
        'licenses without a usable EN record: 1',
      ],
    });
    expect(await repository.findByPrefix('K1', 10)).toMatchObject([
      { callsign: 'K1BBB', name: '', operClass: 'Extra' },
      { callsign: 'K1CCC', name: 'Sample, Pat', operClass: null },
      { callsign: 'K1DDD', name: 'Sample, Pat' },
      { callsign: 'K1EEE', name: 'Sample, Pat' },
    ]);
  });

  const { HD, EN, AM } = listLines(RENAMED_LICENSES);
  test.each([
    ['is far smaller', 12, listLines(RENAMED_LICENSES.slice(2)), '3 licenses, less than 80% of 5'],
    ['is older', 4, { HD, EN, AM }, 'is older than the loaded data of 2025-10-05'],
    ['has no AM member', 12, { HD, EN }, 'AM.dat is missing or empty'],
    ['has no members', 12, {}, 'HD.dat is missing or empty'],
    [
      'has a new layout',
      12,
      { HD, AM, EN: EN.map((line) => `${line}|`) },
      '5 of 5 lines of EN.dat are malformed',
    ],
  ])('is refused if it %s', async (_description, day, members, message) => {
    await ingestDaily(5, LICENSES);
    await expectFailureWithoutChange(() => ingestWeekly(day, [], { members }), message);
  });

  test('is not loaded twice, and replaces newer and larger data only when forced', async () => {
    await ingestWeekly(5, LICENSES);
    expect(await ingestWeekly(5, RENAMED_LICENSES)).toBeNull();
    await ingestWeekly(4, RENAMED_LICENSES.slice(4), { isForced: true });
    expect(await searchCallsigns('pat')).toEqual(['K1EEE']);
    expect(await repository.findUpdatedAt()).toEqual(getTime(4));
  });
});

describe('an ingest in progress', () => {
  beforeEach(() => ingestDaily(1, LICENSES));

  test('leaves the previous data searchable and excludes a second ingest', async () => {
    const block = await blockIndexBuilds(pool);
    const ingest = ingestWeekly(5, RENAMED_LICENSES);
    await block.waitUntilBlocked();
    expect(await searchCallsigns('sample')).toHaveLength(5);
    await expectFailureWithoutChange(() => ingestWeekly(6, RENAMED_LICENSES), 'another ingest is running');
    await block.unblock();
    await ingest;
    await block.remove();
    expect(await searchCallsigns('renamed')).toHaveLength(5);
  });

  test('does not hold up searches while a long transaction delays its publication', async () => {
    const reader = await pool.connect();
    await reader.query('BEGIN; SELECT FROM licenses');
    const ingest = ingestWeekly(5, RENAMED_LICENSES);
    await waitUntil(
      async () =>
        (await pool.query("SELECT FROM pg_locks WHERE relation = 'licenses'::regclass AND NOT granted"))
          .rowCount,
    );
    expect(await searchCallsigns('sample')).toHaveLength(5);
    reader.release(true);
    await ingest;
    expect(await searchCallsigns('renamed')).toHaveLength(5);
  });

  test.each(['Reading HD.dat', 'Reading EN.dat', 'Indexing'])(
    'stops and cleans up when aborted at "%s"',
    async (abortStep) => {
      const controller = new AbortController();
      const options = {
        signal: controller.signal,
        onProgress: (step) => step === abortStep && controller.abort(),
      };
      await expectFailureWithoutChange(
        () => ingestWeekly(5, RENAMED_LICENSES, options),
        'the ingest was interrupted',
      );
      expect(await ingestDaily(5, RENAMED_LICENSES)).toMatchObject({ warnings: [] });
    },
  );

  test.each(['Reading HD.dat', 'Reading EN.dat', 'Indexing'])(
    'fails cleanly when its connections are cut at "%s"',
    async (cutStep) => {
      const proxy = await startDatabaseProxy(database.databaseUrl);
      const proxiedPool = createJobPool(proxy.databaseUrl, createLogger('silent'));
      const onProgress = (step) => step === cutStep && proxy.setMode('reset');
      await expectFailureWithoutChange(
        () =>
          ingestMembers(proxiedPool, {
            createdAt: getTime(5),
            members: listLines(RENAMED_LICENSES),
            onProgress,
          }),
        /connection|ECONNRESET|EPIPE/i,
      );
      await proxiedPool.end();
      await proxy.close();
      // PostgreSQL releases the lock when it notices the closed connection.
      await waitUntil(() => ingestDaily(5, RENAMED_LICENSES).catch(() => null));
      expect(await searchCallsigns('renamed')).toHaveLength(5);
    },
  );
});

describe('daily archive', () => {
  test('gives the same rows as a weekly archive with its changes', async () => {
    const weekly = { count: 400, seed: 2, date: '2025-10-01' };
    const licenses = [...generateLicenses(weekly)];
    const newHolder = createLicense({ systemId: 1, callsign: licenses[0].callsign, grantDate: '2025-10-06' });
    const dailies = [
      [...generateLicenseChanges(weekly, { count: 60, date: '2025-10-06' }), newHolder],
      [
        ...generateLicenseChanges(weekly, { count: 60, date: '2025-10-07' }),
        { ...newHolder, status: 'C' },
        LICENSES[1],
      ],
    ];
    await ingestWeekly(5, licenses);
    await ingestDaily(7, dailies[0]);
    await ingestDaily(8, dailies[1]);
    const mergedRows = await readServedRows();
    const latestById = new Map(
      [...licenses, ...dailies.flat()].map((license) => [license.systemId, license]),
    );
    await ingestWeekly(12, [...latestById.values()]);
    expect(mergedRows).toEqual(await readServedRows());
  });

  test('normalizes codes, composes a missing name and ignores contacts', async () => {
    const members = listLines([
      {
        ...LICENSES[0],
        callsign: 'k1aaa',
        status: 'a',
        operatorClass: 'g',
        state: 'Fl',
        zip: '012345678',
        nameSuffix: 'Jr',
      },
    ]);
    members.EN = [
      members.EN[0].replace('|L|', '|CL|').replaceAll('Sample', 'Contact'),
      members.EN[0].replace('Sample Jr, Pat', ''),
    ];
    expect(await ingestDaily(1, [], { members })).toMatchObject({ malformedCount: 0 });
    expect(await repository.findByCriteria({ name: 'sample' }, 9, 0)).toMatchObject([
      {
        callsign: 'K1AAA',
        name: 'Sample Jr, Pat',
        status: 'A',
        operClass: 'General',
        state: 'FL',
        zip: '01234',
      },
    ]);
  });

  test('indexes a middle initial that the entity name omits', async () => {
    const members = listLines([{ ...LICENSES[0], middleInitial: 'Q' }]);
    members.EN[0] = members.EN[0].replace('Sample, Pat Q', 'Sample, Pat');
    await ingestDaily(1, [], { members });
    expect(await searchCallsigns('Pat Q. Sample')).toEqual(['K1AAA']);
  });

  test.each([[[0, 1]], [[1, 0]]])(
    'keeps the later of two HD records of a license, in order %j',
    async (order) => {
      const { HD } = listLines([LICENSES[0], { ...LICENSES[0], status: 'C', lastActionDate: '2025-09-30' }]);
      const members = { ...listLines([LICENSES[0]]), HD: order.map((index) => HD[index]) };
      expect(await ingestDaily(1, [], { members })).toMatchObject({ recordCount: 1, malformedCount: 1 });
      expect(await repository.findHistory('K1AAA')).toMatchObject([{ status: 'C' }]);
    },
  );

  test('is refused if it is older, even when forced', async () => {
    await ingestDaily(5, LICENSES);
    await expectFailureWithoutChange(() => ingestDaily(4, RENAMED_LICENSES), 'is older than the loaded data');
    await expectFailureWithoutChange(
      () => ingestDaily(4, RENAMED_LICENSES, { isForced: true }),
      'only a weekly',
    );
  });

  test('replaces no license with an older or nameless version', async () => {
    await ingestDaily(5, LICENSES);
    const members = listLines([
      { ...RENAMED_LICENSES[0], lastActionDate: '2020-01-01' },
      ...RENAMED_LICENSES.slice(1, 3),
    ]);
    members.EN.splice(1, 1);
    const { warnings } = await ingestDaily(6, [], { members });
    expect(warnings).toContain('licenses kept because the loaded version is newer or more complete: 2');
    expect(await searchCallsigns('renamed')).toEqual(['K1CCC']);
    expect(await searchCallsigns('sample')).toEqual(['K1AAA', 'K1BBB', 'K1DDD', 'K1EEE']);
  });

  test('without changes advances the date of the data, but not of an empty database', async () => {
    expect(await ingestDaily(4, [])).toBeNull();
    expect(await repository.findUpdatedAt()).toBeNull();
    await ingestDaily(5, LICENSES);
    await ingestDaily(6, []);
    expect(await repository.findUpdatedAt()).toEqual(getTime(6));
    expect(await searchCallsigns('sample')).toHaveLength(5);
  });
});

describe('applications', () => {
  const createRequest = (systemId, fileNumber, status, ...requestedCallsigns) =>
    createApplication({ systemId, fileNumber, status, requestedCallsigns });

  function ingestApplications(day, applications, fileName = 'a_amat.zip') {
    return ingestMembers(pool, {
      createdAt: getTime(day),
      members: formatApplicationMembers(applications),
      fileName,
    });
  }

  async function readRequests() {
    const { rows } = await pool.query('SELECT vanity_requests::text AS row FROM vanity_requests ORDER BY 1');
    return rows.map(({ row }) => row);
  }

  test.each([false, true])(
    'keeps the newest version of each pending application (reversed: %s)',
    async (isReversed) => {
      const applications = [
        createRequest(1, '01', '2', 'W1AA', ' w1ab', 'W1AA', ''),
        createRequest(2, '02', 'G', 'W2AA'),
        createRequest(3, '03', '2', 'W3AA'),
        { ...createRequest(4, '03', '2', 'W3AB'), receiptDate: '2025-09-29' },
        createRequest(5, '04', '2', 'W4AA'),
        createRequest(6, '04', 'W'),
        createRequest(7, '05', 'R', 'W5AA'),
      ];
      const summary = await ingestApplications(5, isReversed ? applications.toReversed() : applications);
      expect(summary).toMatchObject({ dataset: 'applications', recordCount: 7, malformedCount: 0 });
      expect(await readRequests()).toEqual([
        '(01,W1AA,2025-09-23)',
        '(01,W1AB,2025-09-23)',
        '(03,W3AB,2025-09-29)',
        '(05,W5AA,2025-09-23)',
      ]);
      expect(await repository.findUpdatedAt()).toBeNull();
    },
  );

  test('a daily removes decided applications, and a far smaller weekly is refused', async () => {
    await ingestApplications(
      5,
      [1, 2, 3, 4].map((id) => createRequest(id, `0${id}`, '2', `W${id}AA`)),
    );
    const changes = [
      createRequest(1, '01', 'G', 'W1AA'),
      createRequest(2, '02', 'D', 'W2AA'),
      createRequest(5, '03', 'W'),
      createRequest(6, '06', '2', 'W4AA'),
    ];
    await ingestApplications(6, changes, 'a_am_mon.zip');
    await expect(ingestApplications(12, changes.slice(3))).rejects.toThrow(
      '1 applications, less than 80% of 4',
    );
    expect(await readRequests()).toEqual(['(04,W4AA,2025-09-23)', '(06,W4AA,2025-09-23)']);
  });
});
