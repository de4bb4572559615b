import { describeBearing, describeDistance, formatBearing, formatDistance } from './format';

test.each([
  [47, '047° NE', '47 degrees, northeast'],
  [90, '090° E', '90 degrees, east'],
  [1.2, '001° N', '1 degree, north'],
  [22.4, '022° N', '22 degrees, north'],
  [22.6, '023° NE', '23 degrees, northeast'],
  [359.4, '359° N', '359 degrees, north'],
  [359.6, '000° N', '0 degrees, north'],
])('a bearing of %d is formatted as %s', (degrees, expectedText, expectedDescription) => {
  expect([formatBearing(degrees), describeBearing(degrees)]).toEqual([expectedText, expectedDescription]);
});

test.each([
  [0.4, 'km', '0 km', '0 kilometers'],
  [1.6, 'mi', '1 mi', '1 mile'],
  [111.195, 'mi', '69 mi', '69 miles'],
  [999.6, 'km', '1,000 km', '1,000 kilometers'],
  [40030.229, 'km', '40,030 km', '40,030 kilometers'],
])('%d km in %s is formatted as %s', (distanceKm, units, expectedText, expectedDescription) => {
  expect([formatDistance(distanceKm, units), describeDistance(distanceKm, units)]).toEqual([
    expectedText,
    expectedDescription,
  ]);
});
