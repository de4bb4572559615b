import { US_STATES } from '../api/usStates';
import { findStatePrefix, resolvePartialCallsign } from '.';

test.each([
  ['AUSTIN, TX 78701', 'South Central'],
  ['La Crosse, wi 54601-0001', 'Illinois, Indiana and Wisconsin'],
  ['DENVER, CO', 'North Central'],
  ['FAIRBANKS, AK 99701', 'Alaska'],
  ['PAGO PAGO, AS 96799', 'American Samoa'],
  ['HAGATNA, GU 96910', 'Guam'],
  ['HILO, HI 96720', 'Hawaii'],
  ['SAIPAN, MP 96950', 'Mariana Islands'],
  ['SAN JUAN, PR 00901', 'Puerto Rico'],
  ['ST THOMAS, VI 00802', 'US Virgin Islands'],
])('the prefix of %j resolves to %s', (addressLine, expectedName) => {
  const { areaName, dxccName } = resolvePartialCallsign(`${findStatePrefix(addressLine)}/`);
  expect(areaName ?? dxccName).toBe(expectedName);
});

test('only military and empty addresses have no prefix', () => {
  const codes = ['', ...US_STATES.map(({ code }) => code)];
  expect(codes.filter((code) => findStatePrefix(code) === null).sort()).toEqual(['', 'AA', 'AE', 'AP']);
});
