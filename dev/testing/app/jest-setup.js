import { afterEach, beforeEach, jest } from '@jest/globals';

// Jest has no native views, so each UI library runs with the test mode that it publishes.
require('react-native-reanimated').setUpTests();
require('@shopify/flash-list/jestSetup');

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// No request leaves the process: each fails like a lost connection until a test scripts its route.
beforeEach(() => {
  require('./script-api-routes').scriptApiRoutes({});
});

// The library's own cleanup yields to the event loop first, where lists update outside act().
require('@testing-library/react-native/dont-cleanup-after-each');
afterEach(() => require('@testing-library/react-native').cleanupAsync());

// The first render of a screen loads its modules lazily, which takes seconds on a busy machine.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 15_000 });
