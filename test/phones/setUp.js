/* global afterEach, beforeEach, expect, jest */
require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Metro compiles this for a phone. Here, renderApp does.
jest.mock('../../global.css', () => ({}));

let printed;

beforeEach(() => {
  // A real server answers when it likes, not inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  printed = [];
  for (const level of ['log', 'warn', 'error']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...parts) => printed.push(parts.join(' ')));
  }
});

// React Native and NativeWind report most misuse only by printing.
afterEach(() => expect(printed).toEqual([]));
