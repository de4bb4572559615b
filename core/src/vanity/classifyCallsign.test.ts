import { classifyCallsign, listEligibleClasses } from './classifyCallsign';
import { EXCLUSION_RULES } from './exclusionRules';

test.each([
  ['A', null, 'K1AB N0ZZ W9AA AA1A AK9Z KA1A NZ0Z WW4W AA1AA AK0ZZ'],
  ['B', null, 'KA1AA KA0ZZ NA1AA WZ9ZZ WR6AB'],
  ['C', null, 'K1ABC N0XYZ W9ZZZ'],
  ['D', null, 'KA1AAA KZ9ZZZ WA1AAA WZ0ZZZ KG4ABC'],
  ['A', 'Alaska', 'AL7A KL0Z NL1A WL9A'],
  ['B', 'Alaska', 'AL7AA'],
  ['C', 'Alaska', 'KL7AA NL7AA WL7AA'],
  ['D', 'Alaska', 'KL7AAA WL7AAA'],
  ['A', 'Puerto Rico', 'KP3A NP4A WP4A'],
  ['B', 'Puerto Rico', 'KP4AA'],
  ['C', 'the US Virgin Islands', 'NP2AA WP2AA'],
  ['D', 'Puerto Rico', 'KP4AAA WP3AAA'],
  ['A', 'Hawaii', 'AH6A KH7A NH6A WH7K'],
  ['B', 'Guam', 'AH2AA'],
  ['C', 'American Samoa', 'KH8AA NH8AA WH8AA'],
  ['D', 'the Northern Mariana Islands', 'KH0AAA WH0AAA'],
])('classifies group %s with required address %s: %s', (group, requiredAddress, callsigns) => {
  for (const callsign of callsigns.split(' '))
    expect(classifyCallsign(callsign)).toMatchObject({ isAssignable: true, group, requiredAddress });
});

test('lists the classes that may request each group', () => {
  expect(listEligibleClasses('A')).toEqual(['Extra']);
  expect(listEligibleClasses('B')).toEqual(['Advanced', 'Extra']);
  expect(listEligibleClasses('C')).toEqual(['Technician', 'Technician Plus', 'General', 'Advanced', 'Extra']);
  expect(listEligibleClasses('D')).toEqual(['Novice', ...listEligibleClasses('C')]);
});

describe('exclusion rules', () => {
  // Each case has a fragment of the reason, excluded callsigns and the nearest assignable ones.
  const cases = [
    ['AM to AZ', 'AM1A AZ7BC AZ9ABC', 'AK1A AL1A'],
    ['special events', 'K1A N0Z W9X', 'K1AA KA1A'],
    ['0, 6, 7, 8 and 9', 'KP0A NP6AA WP7AAA KP8AA NP9A', 'KP2A NP4AA'],
    ['AA to AL', 'AA1AAA AL7ABC AF1EMA', 'AA1AA'],
    ['start with N', 'NA1AAA NZ9ZZZ NF1EMA', 'NA1AA N1AAA'],
    ['WC, WK', 'WC1AAA WK2AAA WM3AAA WR4AAA WT5AAA', 'WB1AAA WS1AAA WC1AA'],
    ['Japan', 'KA2AA KA9ZZ', 'KA1ZZ KA0AA KA2A KA2AAA'],
    ['Guantanamo', 'KG4AA KG4ZZ', 'KG4A KG4AAA KG5AA'],
    ['Caroline', 'KC6AA KC6ZZ', 'KC6A KC6AAA KC7AA'],
    ['Marshall', 'KX6AA KX6ZZ', 'KX6A KX6AAA KX7AA'],
    ['KC4AAA to KC4AAF', 'KC4AAA KC4AAF', 'KC4AAG KC4AA KC5AAA'],
    ['KC4USA to KC4USZ', 'KC4USA KC4USZ', 'KC4URZ KC4UTA KC4US'],
    ['Korea', 'KL9KAA KL9KHZ', 'KL9KIA KL9KA WL9KAA'],
    ['distress', 'K1SOS KA1SOS', 'K1SOT K1SO'],
    ['Q signals', 'K1QRA W1QSO KB1QUZ', 'K1QQZ K1QVA K1QR'],
    ['start with X', 'KA1XAA WB9XZZ', 'K1XAA KA1XA KA1AXX'],
    ['FEMA', 'KF1EMA WF0EMA', 'KG1EMA K1EMA KF1EMB'],
    ['outlying island', 'KP1A NP5AA KH1A AH3A NH4AA WH5AAA KH9A', 'KP2A KH0A KH2A KH8A KL1A'],
  ];

  test.each(cases)('%s', (reasonFragment, excludedCallsigns, assignableCallsigns) => {
    for (const callsign of excludedCallsigns.split(' '))
      expect(classifyCallsign(callsign)).toEqual({
        isAssignable: false,
        reason: expect.stringContaining(reasonFragment),
      });
    for (const callsign of assignableCallsigns.split(' '))
      expect([callsign, classifyCallsign(callsign).isAssignable]).toEqual([callsign, true]);
  });

  test('every rule has a case', () => {
    const testedReasons = cases.map(([, callsigns]) => classifyCallsign(callsigns.split(' ')[0]).reason);
    expect(testedReasons).toEqual(EXCLUSION_RULES.map(({ reason }) => reason));
  });

  test.each(['DL1ABC', 'A4PW', 'N0CALL', 'K4KH1M', 'KAB1C', 'TOX911', ''])(
    '%p has no US format',
    (callsign) => {
      expect(classifyCallsign(callsign).reason).toMatch(/^A US call starts with/);
    },
  );
});
