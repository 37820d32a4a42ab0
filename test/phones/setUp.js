/* global jest */
require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Metro compiles this for a phone. Here, renderApp does.
jest.mock('../../global.css', () => ({}));
