import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const message = 'Hermes, which runs the app on phones, lacks this.';

const notInHermes = [
  ...['toSorted', 'toBase64', 'toHex', 'transfer', 'getOrInsert', 'throwIfAborted'].map(
    (property) => ({ property }),
  ),
  { object: 'signal', property: 'reason' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Math', property: 'sumPrecise' },
  { object: 'Uint8Array', property: 'fromHex' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Uint8Array', property: 'fromBase64' },
  ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((use) => ({ ...use, message }));

const globalsNotInHermes = [
  'Atomics',
  'Buffer',
  'crypto',
  'DOMParser',
  'FinalizationRegistry',
  'Iterator',
  'localStorage',
  'SharedArrayBuffer',
  'WebAssembly',
  'Worker',
].map((name) => ({ name, message }));

const ITERATOR_HELPER =
  'MemberExpression[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]';
const syntaxNotInHermes = [
  `${ITERATOR_HELPER}[object.callee.property.name=/^(entries|keys|values)$/][object.arguments.length=0]`,
  `${ITERATOR_HELPER}[object.callee.property.name='matchAll']`,
  'Literal[regex.flags=/v/]',
].map((selector) => ({ selector, message }));

export default defineConfig(
  globalIgnores([
    '**/{.cache,.expo,coverage,dist,test-results}',
    'dev/public/vendor',
    'frontend/{android,ios}',
  ]),
  expo,
  typescript.configs.recommended,
  {
    // TypeScript and dependency-cruiser check imports, in a fraction of the time.
    rules: Object.fromEntries(
      [
        'default',
        'export',
        'named',
        'namespace',
        'no-duplicates',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-unresolved',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.cjs'],
    languageOptions: { globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{backend,bench,core,dev,frontend,pack,schemas}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      'no-duplicate-imports': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['{core,frontend,schemas}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-eval': 'error',
      'no-restricted-globals': ['error', ...globalsNotInHermes],
      'no-restricted-properties': ['error', ...notInHermes],
      'no-restricted-syntax': ['error', ...syntaxNotInHermes],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'react',
              importNames: ['useEffectEvent'],
              message: 'React 19.2 never updates it inside memo(). Use use-latest-callback.',
            },
          ],
          patterns: [
            {
              group: ['fflate'],
              importNamePattern: '^(Async.*|(de)?compress|(de|in)flate|g?(un)?zip|(un)?zlib)$',
              message: 'This starts a Worker, which phones lack.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['frontend/src/{components,screens,tools}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...syntaxNotInHermes,
        { selector: 'Literal[value=/^#[0-9a-f]{3,8}$/i]', message: 'Take colours from the theme.' },
      ],
    },
  },
);
