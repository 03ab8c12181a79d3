import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const appFloors = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'stores',
  'lib',
  'i18n',
  'art',
  'styles',
];
const serverFloors = [['routes', 'realtime', 'console'], ['modules'], ['services'], ['db']];

/** Each floor may import from the floors after it, never from those before. */
function downwardOnly(root, floors) {
  const paths = (names) => names.flat().map((name) => `${root}/${name}`);
  return floors.slice(1).map((floor, index) => ({
    target: paths([floor]),
    from: paths(floors.slice(0, index + 1)),
  }));
}

const zones = [
  {
    target: ['core/src', 'server/src', 'mobile/src', 'mobile/index.ts'],
    from: ['dev', 'test', 'core/test', 'server/test', 'mobile/test'],
  },
  { target: 'core/src', from: ['server', 'mobile'] },
  { target: 'server/src', from: 'mobile' },
  { target: 'mobile/src', from: 'server' },
  ...downwardOnly('mobile/src', appFloors),
  ...downwardOnly('server/src', serverFloors),
];

const heavyImports = [
  { name: 'zod', message: 'Import zod/mini.' },
  { name: 'date-fns', message: 'Import the one function, as in date-fns/format.' },
  { name: '@expo/vector-icons', message: 'Use components/base/Icon.' },
];

const NON_TEXT_ELEMENT =
  ':matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$|^Typography$/])';
const STRING_CHILD =
  ':matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type="Literal"])';

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'data', 'dev/data', 'test-results']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      // TypeScript checks these, and far faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
    },
  },
  {
    files: ['core/src/**'],
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-imports': ['error', { paths: heavyImports }],
    },
  },
  {
    files: ['mobile/src/**'],
    rules: { 'no-console': 'error', 'no-restricted-imports': ['error', { paths: heavyImports }] },
  },
  {
    files: ['mobile/src/**'],
    ignores: ['mobile/src/styles/**', 'mobile/src/art/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours live in styles/tokens.',
        },
        {
          selector: `${NON_TEXT_ELEMENT} > ${STRING_CHILD}`,
          message: 'A string outside a text component throws on iOS and Android.',
        },
      ],
    },
  },
  {
    files: ['mobile/src/components/base/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            ...heavyImports,
            { name: 'react-native-reanimated', message: 'Too heavy for the sign-in screen.' },
          ],
        },
      ],
    },
  },
  {
    files: ['*.{js,ts}', 'server/**', 'dev/**', 'test/**'],
    ignores: ['dev/app/**'],
    languageOptions: { globals: globals.node },
    // These rules are about Metro and React, which never see this code.
    rules: {
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
      'react-hooks/rules-of-hooks': 'off',
    },
  },
  { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
]);
