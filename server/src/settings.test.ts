import fc from 'fast-check';
import { readSettings, settingsSchema } from './settings';
import { StartupError } from './StartupError';

const DATABASE_URL = 'postgres://app:secret@localhost/app';
const SOCKET_URL = 'postgresql://app@/app?host=/run/postgresql';

function readEnvironment(environment) {
  return readSettings(settingsSchema, { DATABASE_URL, ...environment });
}

test.each([
  [{ PORT: '' }, { PORT: 3000 }],
  [{ PORT: ' 8080 ' }, { PORT: 8080 }],
  [{ LOG_LEVEL: 'WARN' }, { LOG_LEVEL: 'warn' }],
  [{ DATABASE_URL: `${DATABASE_URL}\r` }, { DATABASE_URL }],
  [{ DATABASE_URL: SOCKET_URL }, { DATABASE_URL: SOCKET_URL }],
  [{ HAMQTH_URL: 'http://localhost:9000/api/v2/' }, { HAMQTH_URL: 'http://localhost:9000/api/v2' }],
  [{ HAMQTH_PASSWORD: ' with spaces \r\n' }, { HAMQTH_PASSWORD: ' with spaces ' }],
  [{ TRUST_PROXY: '2' }, { TRUST_PROXY: 2 }],
  [{ TRUST_PROXY: 'loopback, 198.51.100.0/24' }, { TRUST_PROXY: ['loopback', '198.51.100.0/24'] }],
])('%j is accepted', (environment, expected) => {
  expect(readEnvironment(environment)).toMatchObject(expected);
});

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://app:secret@localhost/app'],
  ['DATABASE_URL', 'postgres://app:secret#1@localhost/app'],
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['VANITY_LIMIT_PER_SECOND', '0'],
  ['HAMQTH_URL', 'localhost:9000'],
  ['LOTW_URL', 'http://app:secret@localhost'],
])('%s=%s is rejected in one line that names the setting and no secret', (name, value) => {
  expect(() => readEnvironment({ [name]: value })).toThrow(
    new RegExp(`^Invalid setting ${name}(?!.*secret).*$`),
  );
});

test('property: an arbitrary value is accepted or a StartupError', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.keys(settingsSchema.shape)),
      fc.string({ unit: 'binary' }),
      (name, value) => {
        try {
          return name in readEnvironment({ [name]: value }) || value.trim() === '';
        } catch (error) {
          return error instanceof StartupError;
        }
      },
    ),
    { seed: 73, numRuns: 300 },
  );
});
