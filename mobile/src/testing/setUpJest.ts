import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// The native module mock of jest-expo lacks the Android method.
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: async () => {},
}));

setUpTests();

/** Both come from inside @gorhom/bottom-sheet, whatever the app passes to it. */
const LIBRARY_WARNINGS = [
  // It gives Reanimated's hooks dependency arrays, which only the web needs.
  '[Reanimated] Dependencies should only be used on the web',
  // The test renderer has no native view handles.
  "Couldn't find the scrollable node handle id",
];

let consoleCalls: unknown[][] = [];

beforeEach(() => {
  consoleCalls = [];
  for (const method of ['warn', 'error'] as const) {
    jest.spyOn(console, method).mockImplementation((...values) => consoleCalls.push(values));
  }
});

afterEach(() => {
  const messages = consoleCalls
    .map((values) => values.map(String).join(' '))
    .filter((message) => !LIBRARY_WARNINGS.some((warning) => message.startsWith(warning)));
  if (messages.length === 0) return;
  throw new Error(`The test wrote warnings or errors to the console:\n${messages.join('\n')}`);
});
