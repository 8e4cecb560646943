const reactNative = '@?react-native|@?expo|@react-navigation';

// These ship as ES modules only, so Jest must compile them.
const esModules = [
  '@exodus/bytes',
  '@reduxjs/toolkit',
  'cookie',
  'content-disposition',
  'dale-chall',
  'dom(elementtype|handler|utils|-serializer)',
  'double-metaphone',
  'entities',
  'flesch-kincaid',
  'htmlparser2',
  'immer',
  'p-limit',
  'react-error-boundary',
  'react-redux',
  'spache',
  'standard-navigation',
  'stemmer',
  'syllable',
  'yocto-queue',
].join('|');

// Both projects compile a file the same way, or its coverage from the two would not add up.
const shared = {
  transform: {
    [`/node_modules/(${reactNative}).*\\.[jt]sx?$|/frontend/src/.*\\.ts$|\\.tsx$`]: [
      'babel-jest',
      {
        presets: ['expo/internal/babel-preset'],
        caller: { name: 'metro', bundler: 'jest', platform: 'ios' },
      },
    ],
    '\\.[cm]?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(.*/node_modules/)?(${reactNative}|${esModules}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/dev/public'],
};

const floor = (percent) => ({ lines: percent, statements: percent });

module.exports = {
  testTimeout: 120_000,
  silent: true,
  maxWorkers: '100%',
  projects: [
    { ...shared, displayName: 'logic', testMatch: ['**/__tests__/*.test.ts'] },
    {
      ...shared,
      displayName: 'screens',
      preset: 'jest-expo',
      testMatch: ['**/__tests__/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/phoneDecoders.cjs'],
      moduleNameMapper: {
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
    },
  ],
  collectCoverageFrom: [
    '{backend,core,pack,schemas,frontend/src}/**/*.{ts,tsx}',
    '!**/{__tests__,node_modules}/**',
    '!**/*.d.ts',
  ],
  coverageReporters: ['text-summary', 'json-summary'],
  coverageThreshold: { global: floor(70), './core/': floor(90) },
};
