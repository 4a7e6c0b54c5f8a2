require('react-native-reanimated').setUpTests();

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// The library's own cleanup first yields to the event loop, where the timers of a list or of the
// tab navigator would update the tree outside `act`.
afterEach(() => require('@testing-library/react-native/pure').cleanupAsync());
