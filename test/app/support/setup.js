/* eslint-env jest */
// Storage and the libraries of native views run on the Jest mocks that they publish.
import './nativeModules';
import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React records a stack for each element that it creates, and Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 10;
