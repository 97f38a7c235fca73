/** Packages that ship untranspiled or ES-module-only code. */
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@dr.pogodin',
  '@formatjs',
  '@gorhom',
  '@notifee',
  '@op-engineering',
  '@sentry',
  '@shopify',
  'expo[^/]*',
  'lucide-react-native',
  'nativewind',
  'p-limit',
  'react-error-boundary',
  'standard-navigation',
  'uuid',
  'yocto-queue',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['@sayline/dev/testing/app/jest-setup.js'],
  transform: {
    '\\.(m?js|tsx?)$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }],
  },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSPILED_PACKAGES.join('|')})/)`],
  moduleNameMapper: {
    '\\.css$': '@sayline/dev/testing/app/empty-stylesheet.js',
    // Metro loads this module from source; the compiled build hides its worklets from Babel.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    // Node resolves op-sqlite to its own Node build, which runs real SQL.
    '^@op-engineering/op-sqlite$': require.resolve('@op-engineering/op-sqlite'),
  },
  testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/android', '<rootDir>/ios'],
  testTimeout: 60_000,
};
