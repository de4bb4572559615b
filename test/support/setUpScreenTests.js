const { timeoutManager } = require('@tanstack/react-query');
const { configure } = require('@testing-library/react-native');
const { mockServices } = require('./mockServices');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 20_000 });

// The garbage collection timers of a query cache would keep the process alive for five minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

// React Native builds this signal on `setTimeout`. Node's version ignores fake timers.
AbortSignal.timeout = (timeoutMs) => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), timeoutMs).unref();
  return controller.signal;
};

beforeEach(() => {
  mockServices(() => undefined);
});
