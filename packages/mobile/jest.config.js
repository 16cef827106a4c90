// The phone app's tests, which run on fake timers.

const modules = '<rootDir>/../../node_modules';

// Far from every organisation in the tests, to show up any use of it.
process.env.TZ = 'Pacific/Auckland';

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  fakeTimers: { enableGlobally: true },
  testTimeout: 120_000,
  moduleNameMapper: {
    '^lucide-react-native/icons/(.+)$': `${modules}/lucide-react-native/dist/cjs/icons/$1.js`,
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@adrianso|@notifee|@sayem314|cheap-ruler))',
  ],
};
