const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const testPathIgnorePatterns = ['/node_modules/', '<rootDir>/server/', '<rootDir>/e2e/'];
const modulePathIgnorePatterns = ['<rootDir>/server/', '<rootDir>/dist/', '<rootDir>/dev/dist/'];
const esModulePackages =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@gorhom|nativewind|lucide-react-native|d3-|internmap|uuid';
const transformIgnorePatterns = [
  `/node_modules/(?!(${esModulePackages}))`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

module.exports = {
  testTimeout: 60_000,
  // A worker's heap grows with each test file, and Jest allows 500 ms to free it at exit.
  workerIdleMemoryLimit: '400MB',
  projects: [
    {
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      transform: {
        '\\.m?[jt]sx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
      },
      moduleNameMapper,
      modulePathIgnorePatterns,
      testPathIgnorePatterns,
      transformIgnorePatterns,
    },
    {
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: ['**/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpNativeTests.js'],
      transform: { '\\.mjs$': 'babel-jest' },
      moduleNameMapper: {
        '\\.css$': '<rootDir>/dev/testing/emptyStylesheet.js',
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable',
        ...moduleNameMapper,
      },
      modulePathIgnorePatterns,
      testPathIgnorePatterns,
      transformIgnorePatterns,
    },
  ],
};
