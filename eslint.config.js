import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import imports from 'eslint-plugin-import';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**', 'simulation/**'];
const MOBILE = 'apps/mobile';

const ban = (message, ...group) => ({ group, message });
const typesOnly = (message, ...group) => ({ group, message, allowTypeImports: true });

const NO_NODE = ban('This code runs on the phone too.', 'node:*');
const NO_REACT = ban('This layer knows no UI.', 'react', 'react-*', 'expo', 'expo-*');
const NO_SERVER = ban('Reach the server over HTTP.', '@smart-mattress/server', '**/server/**');
const NO_MATTRESS = ban('The simulator is a separate client.', '@smart-mattress/mattress');
const NO_FEATURES = ban('Shared layers know no feature.', '@/features/**');
const NO_UI = ban('This layer draws nothing.', '@/ui/**');
const NO_DATA = typesOnly('Go through a hook.', '@/api/**', '@/storage/**');
const NO_AXIOS = ban('Only src/api talks HTTP.', 'axios');
const NO_SQLITE = ban('Only src/storage opens the database.', 'expo-sqlite');
const NO_I18NEXT = ban('Use @/copy, which also sets it up.', 'i18next', 'react-i18next');
const PHONE = [
  NO_NODE,
  NO_SERVER,
  NO_MATTRESS,
  typesOnly('Keep zod out of the app; its rules are in the domain.', '@smart-mattress/contract'),
  ban('expo-router is the only navigation library.', '@react-navigation/*'),
  ban('Private parts stay inside their block.', '@/**/-*'),
];

const layer = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

/** Each of `ordered` may import `shared` and those before it; `shared` may import none of them. */
function oneWay(root, shared, ordered) {
  const inRoot = (names) => names.map((name) => `${root}/${name}`);
  const zones = [shared, ...ordered.slice(0, -1).map((name) => [name])].map((target, index) => ({
    target: inRoot(target),
    from: inRoot(ordered.slice(index)),
    message: 'Imports run one way: see the order of the features in eslint.config.js.',
  }));
  return {
    files: [`${root}/**`],
    ignores: TESTS,
    plugins: imports.flatConfigs.recommended.plugins,
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  };
}

const APP_SHARED = ['api', 'copy', 'hooks', 'platform', 'storage', 'store', 'theme', 'ui'];
const APP_FEATURES = [
  'common',
  'checkIn',
  'coach',
  'report',
  'savings',
  'control',
  'history',
  'schedules',
  'notifications',
  'link',
  'auth',
  'settings',
  'home',
  'shell',
].map((name) => `features/${name}`);
const SERVER_SHARED = ['calendar', 'db', 'http'];
const SERVER_FEATURES = [
  'attempts',
  'changes',
  'mattresses',
  'accounts',
  'access',
  'notifications',
  'commands',
  'schedules',
  'history',
  'devices',
  'controller',
  'nights',
  'coach',
  'savings',
  'sleep',
  'backOffice',
  'cli',
];

const HERMES_LACKS = 'Hermes, the engine on the phone, lacks it.';
const NOT_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
].map((use) => ({ ...use, message: HERMES_LACKS }));

const NO_CLOCK = 'The domain has no clock or dice of its own: take them as arguments.';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', 'test-results', `${MOBILE}/{ios,android}`]),
  // `import/namespace` parses every imported library, to check what TypeScript already does.
  { files: [`${MOBILE}/**`], extends: [expo], rules: { 'import/namespace': 'off' } },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    settings: { 'import/resolver': { typescript: { project: `${MOBILE}/tsconfig.json` } } },
    rules: { 'no-nested-ternary': 'error', eqeqeq: 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },

  layer(
    ['packages/domain/src/**'],
    { regex: '^[^.]', message: 'The domain is pure rules and imports nothing.' },
    ban('The domain stays inside its package.', '../../../**'),
  ),
  layer(['packages/contract/**'], NO_NODE, NO_REACT, NO_SERVER, NO_MATTRESS),
  layer(['apps/mattress/**'], NO_REACT, NO_SERVER),
  layer(['apps/server/**'], NO_REACT, NO_MATTRESS),
  layer(['apps/server/src/cli/**'], NO_REACT),
  layer([`${MOBILE}/{app,src}/**`], ...PHONE, NO_AXIOS, NO_SQLITE),
  layer(
    [`${MOBILE}/src/{hooks,store,theme,copy,platform}/**`],
    ...PHONE,
    NO_AXIOS,
    NO_SQLITE,
    NO_FEATURES,
    NO_UI,
  ),
  layer([`${MOBILE}/src/api/**`], ...PHONE, NO_SQLITE, NO_FEATURES, NO_UI),
  layer([`${MOBILE}/src/storage/**`], ...PHONE, NO_AXIOS, NO_FEATURES, NO_UI, NO_DATA),
  layer([`${MOBILE}/src/ui/**`], ...PHONE, NO_AXIOS, NO_SQLITE, NO_FEATURES, NO_DATA),
  layer(
    [`${MOBILE}/app/**`, `${MOBILE}/src/features/*/ui/**`],
    ...PHONE,
    NO_AXIOS,
    NO_SQLITE,
    NO_DATA,
  ),

  {
    files: [`${MOBILE}/{app,src}/**`],
    ignores: [...TESTS, `${MOBILE}/src/copy/**`],
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_I18NEXT] }] },
  },

  oneWay(`${MOBILE}/src`, APP_SHARED, APP_FEATURES),
  oneWay('apps/server/src', SERVER_SHARED, SERVER_FEATURES),
  {
    files: ['apps/server/src/**'],
    ignores: [...TESTS, 'apps/server/src/db/**', '**/{queries,*Queries}.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name=/^(selectFrom|insertInto|updateTable|deleteFrom)$/]',
          message: "A feature's SQL goes in its queries.ts, or in a *Queries.ts beside it.",
        },
      ],
    },
  },
  {
    files: ['apps/server/src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['numUpdatedRows', 'numDeletedRows', 'numInsertedOrUpdatedRows', 'numAffectedRows'].map(
          (property) => ({ property, message: 'On PostgreSQL it is not known. Use `returning`.' }),
        ),
      ],
    },
  },
  {
    files: [`${MOBILE}/{app,src}/**`, 'packages/*/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': ['error', ...NOT_IN_HERMES],
      'no-restricted-globals': ['error', { name: 'Temporal', message: HERMES_LACKS }],
    },
  },
  {
    files: ['packages/domain/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...[
          'MemberExpression[object.name="Date"][property.name="now"]',
          'MemberExpression[object.name="Math"][property.name="random"]',
          'NewExpression[callee.name="Date"][arguments.length=0]',
        ].map((selector) => ({ selector, message: NO_CLOCK })),
      ],
    },
  },
  {
    files: [`${MOBILE}/src/**/use[A-Z]*.ts`],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'ExportNamedDeclaration > :matches(FunctionDeclaration[id.name!=/^use/], VariableDeclaration[declarations.0.id.name!=/^use/])',
          message: 'A use*.ts file exports only hooks.',
        },
      ],
    },
  },
);
