import { readdirSync } from 'node:fs';
import javascript from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const MOBILE_SOURCE = 'apps/mobile/src';

/** A layer may import any later one. */
const MOBILE_LAYERS = ['app', 'features', 'components', 'data', 'sync', 'api', 'services'];

function restrictZone(target, from, message, except) {
  return { target, from, message, ...(except && { except }) };
}

function toMobilePaths(directories) {
  return directories.map((directory) => `${MOBILE_SOURCE}/${directory}`);
}

const featureNames = readdirSync(new URL(`${MOBILE_SOURCE}/features`, import.meta.url));

const IMPORT_ZONES = [
  ...MOBILE_LAYERS.slice(1).map((layer, index) =>
    restrictZone(
      `${MOBILE_SOURCE}/${layer}`,
      toMobilePaths(MOBILE_LAYERS.slice(0, index + 1)),
      `Imports run one way: ${MOBILE_LAYERS.join(' → ')}.`,
    ),
  ),
  ...featureNames.map((name) =>
    restrictZone(
      `${MOBILE_SOURCE}/features/${name}`,
      `${MOBILE_SOURCE}/features`,
      'Features do not import each other. Move the shared code to components/ or data/.',
      [`./${name}`],
    ),
  ),
  restrictZone(
    toMobilePaths(['ui', 'i18n']),
    toMobilePaths(MOBILE_LAYERS),
    'ui/ and i18n/ know nothing about data. Pass it in as props.',
  ),
  restrictZone(
    toMobilePaths(['sync', 'api', 'services']),
    toMobilePaths(['ui', 'i18n']),
    'This layer has no views. Return a code, and word it in a component.',
  ),
  restrictZone(
    `${MOBILE_SOURCE}/device`,
    toMobilePaths([...MOBILE_LAYERS.slice(0, -1), 'i18n']),
    'Adapters import only services/ and ui/.',
  ),
  restrictZone(
    [...toMobilePaths([...MOBILE_LAYERS, 'ui', 'i18n']), 'apps/mobile/dev', 'apps/preview'],
    `${MOBILE_SOURCE}/device`,
    'Only index.tsx imports device/. Call useServices() instead.',
  ),
  ...['apps/mobile', 'apps/server', 'packages/domain'].map((workspace) =>
    restrictZone(
      [`${workspace}/src`, `${workspace}/index.tsx`],
      [`${workspace}/dev`, `${workspace}/test`, 'demo-assets'],
      'Shipped code does not import dev/ or test/. Take the dependency as an argument.',
    ),
  ),
  restrictZone('apps', 'packages/domain/test', 'Builders are for tests.'),
  restrictZone('apps/mobile', 'apps/server', 'Share code through packages/domain.'),
  restrictZone('apps/server', 'apps/mobile', 'Share code through packages/domain.'),
  restrictZone('packages/domain', 'apps', 'The domain package imports no app.'),
  restrictZone(
    'apps/server/src/features/**',
    'apps/server/src/features/*/routes.ts',
    "Import the feature's queries, not its routes.",
  ),
];

const PACKAGE_ROOT_RESTRICTIONS = [
  {
    name: 'lucide-react-native',
    message: "Import one icon, such as 'lucide-react-native/icons/house'. The root adds 2.7 MB.",
    allowTypeImports: true,
  },
  { name: 'date-fns', message: "Import one function, such as 'date-fns/addDays'." },
];

function restrictPackages(files, patterns) {
  const options = { paths: PACKAGE_ROOT_RESTRICTIONS, patterns };
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', options] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'apps/mobile/{android,ios}', '**/expo-env.d.ts']),
  javascript.configs.recommended,
  expoConfig,
  {
    languageOptions: { globals: globals.node },
    settings: {
      'import/resolver': {
        typescript: {
          project: ['apps/mobile/tsconfig.json', 'apps/preview/tsconfig.json', 'tsconfig.json'],
          noWarnOnMultipleProjects: true,
        },
      },
    },
    rules: {
      'no-nested-ternary': 'error',
      // These parse every imported package, and tsc or the test run already reports what they find.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|jpg|mp4)$'] }],
      // The project's objects are closures that never use `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['apps/mobile/**/*.test.*', 'apps/mobile/test/**'],
    languageOptions: { globals: globals.jest },
  },
  restrictPackages([`${MOBILE_SOURCE}/**/*.{ts,tsx}`], []),
  restrictPackages(toMobilePaths(['sync/**/*.ts', 'api/**/*.ts']), [
    {
      regex: '^(react|expo)',
      message: 'sync/ and api/ run without React. Use an injected service.',
    },
  ]),
  restrictPackages(
    ['packages/domain/src/**/*.ts'],
    [{ regex: '^(node:|react|expo)', message: 'The domain package has no React, Node or I/O.' }],
  ),
);
