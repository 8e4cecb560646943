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

const floor = (percent) => ({ lines: percent, statements: percent });

module.exports = {
  testTimeout: 120_000,
  silent: true,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['**/__tests__/*.test.ts'],
      transform: { '\\.[cm]?[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
      transformIgnorePatterns: [`/node_modules/(?!(.*/node_modules/)?(${esModules})/)`],
      modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/dev/public'],
    },
    {
      displayName: 'screens',
      preset: 'jest-expo',
      testMatch: ['**/__tests__/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/phoneDecoders.cjs'],
      transformIgnorePatterns: [
        `/node_modules/(?!(.*/node_modules/)?(@?react-native|@?expo|@react-navigation|${esModules}))`,
        '/node_modules/react-native-reanimated/plugin/',
        '/node_modules/@react-native/babel-preset/',
      ],
      moduleNameMapper: {
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
      modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/dev/public'],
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
