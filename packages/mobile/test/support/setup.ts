// Replaces what needs a phone or a network with each library's own mock.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
  default({ index, animatedIndex, children }) {
    animatedIndex.set(index);
    return children;
  },
}));
jest.mock('react-native-reanimated', () => {
  const { useState } = require('react');
  const { createStore } = require('../../src/services/store');
  return {
    useReducedMotion: () => true,
    useSharedValue: initial => useState(() => createStore(initial))[0],
  };
});
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('socket.io-client', () => require('./fakeSocket'));

// Timers are fake, so this counts the app's time and not the machine's.
configure({ asyncUtilTimeout: 3000 });

afterEach(() => AsyncStorage.clear());
