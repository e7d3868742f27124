import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

let consoleCalls: unknown[][] = [];

beforeEach(() => {
  consoleCalls = [];
  for (const method of ['warn', 'error'] as const) {
    jest.spyOn(console, method).mockImplementation((...values) => consoleCalls.push(values));
  }
});

afterEach(() => {
  if (consoleCalls.length === 0) return;
  const messages = consoleCalls.map((values) => values.map(String).join(' '));
  throw new Error(`The test wrote warnings or errors to the console:\n${messages.join('\n')}`);
});
