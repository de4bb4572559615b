import compassHeading from 'react-native-compass-heading';
import { nativeCompass } from './nativeCompass';

jest.mock('react-native-compass-heading', () => ({ start: jest.fn(), stop: jest.fn() }));

const waitForFirstState = () => new Promise((resolve) => nativeCompass.subscribe(resolve));

beforeEach(() => {
  jest.resetAllMocks();
  delete compassHeading.hasCompass;
});

test.each([
  [{ heading: 67, accuracy: 1 }, 'reliable', 67],
  [{ heading: -80, accuracy: 15 }, 'reliable', 280],
  [{ heading: 10, accuracy: 40 }, 'unreliable', 10],
  [{ heading: 10, accuracy: -1 }, 'unreliable', 10],
])('the event %j is %s', async (event, status, magneticHeadingDegrees) => {
  compassHeading.start.mockImplementation(async (_, listener) => listener(event));
  await expect(waitForFirstState()).resolves.toEqual({ status, magneticHeadingDegrees });
});

test('reports a missing sensor when Android has none', async () => {
  compassHeading.hasCompass = async () => false;
  await expect(waitForFirstState()).resolves.toEqual({ status: 'missing' });
});

test('reports a missing sensor when it fails to start', async () => {
  compassHeading.start.mockRejectedValue(new Error('failed_start'));
  await expect(waitForFirstState()).resolves.toEqual({ status: 'missing' });
});

test('stops the sensor on unsubscribe', () => {
  nativeCompass.subscribe(jest.fn())();
  expect(compassHeading.stop).toHaveBeenCalledTimes(1);
});
