// Lint rules, and who may import what.

import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const ban = (regex, message, allowTypeImports = false) => ({
  regex,
  message,
  allowTypeImports,
});
const folders = (...names) => `^(\\.\\./)+(${names.join('|')})(/|$)`;

const PRODUCT_BANS = [
  ban('^\\..*/(dev|test|bench)/', 'An entry point hands stand-ins in.'),
  ban(
    `^@shiftline/(?!shared/)|${folders('server', 'mobile', 'portal', 'shared')}`,
    'A package imports only @shiftline/shared.'
  ),
];
const SERVICE_BANS = [
  ban('^(express|socket\\.io)$', 'Services know nothing of the transport.'),
  ban(
    '^(\\.\\./){2,}(routes|middleware|live|jobs|commands)/',
    'Services import only downward.'
  ),
];
/** A subject imports only those after it. Effects on earlier ones are facts. */
const SUBJECTS = [
  'imports',
  'reports',
  'announcements',
  'people',
  'requests',
  'timetables',
  'boarding',
  'trips',
  'roster',
  'problems',
  'tracking',
  'waitlist',
  'bookings',
  'shifts',
  'network',
  'notifications',
  'organisations',
  'activity',
  'bulk',
];

const imports = (files, ...bans) => ({
  files: [files],
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { patterns: [...PRODUCT_BANS, ...bans] },
    ],
  },
});
const subject = (name, index) =>
  imports(
    `packages/server/src/services/${name}/**`,
    ...SERVICE_BANS,
    ban(
      folders('factHandlers', ...SUBJECTS.slice(0, index)),
      'A subject imports only lower ones. Record a fact instead.'
    )
  );
const clients = (folder, ...bans) =>
  imports(`packages/{mobile,portal}/src/${folder}/**/*.{ts,tsx}`, ...bans);

const WORDED_PROP =
  /(label|title|message|(?<!enterKey)hint|placeholder|reason)$/i;

export default defineConfig(
  globalIgnores([
    '**/dist/',
    'packages/mobile/{android,ios}/',
    '**/test-results/',
    '**/playwright-report/',
  ]),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['packages/mobile/**/*.js', '**/*.cjs'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['packages/server/src/**/*.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  {
    files: ['packages/server/src/services/**/*.ts'],
    ignores: ['**/*.sql.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `ImportSpecifier[imported.name=statement], CallExpression[callee.property.name=query]`,
          message: 'Use TypeORM, or put the SQL in a *.sql.ts file.',
        },
      ],
    },
  },
  {
    files: ['packages/{mobile,portal}/**/*.{ts,tsx}', 'dev/**/*.tsx'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['packages/mobile/{App.tsx,src/**/*.tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `JSXText[value=/[a-z]/i], JSXAttribute[name.name=${WORDED_PROP}] > Literal[value=/[a-z]/i]`,
          message: 'The phone’s text comes from i18n.',
        },
      ],
    },
  },

  imports('packages/*/{src/**/*.{ts,tsx},App.tsx,index.js}'),
  imports(
    'packages/shared/src/**',
    ban('^(react|node:|typeorm|express)', 'shared runs everywhere.')
  ),
  imports(
    'packages/server/src/db/**',
    ban(
      folders('services', 'routes', 'live', 'jobs'),
      'db is the lowest layer.'
    )
  ),
  imports(
    'packages/server/src/{routes,live,jobs}/**',
    ban(folders('db'), 'Go through a service.')
  ),
  imports(
    'packages/server/src/lib/**',
    ban(
      folders('services', 'db', 'routes', 'live', 'jobs'),
      'lib stands on its own.'
    )
  ),
  imports('packages/server/src/services/*.ts', ...SERVICE_BANS),
  imports(
    'packages/server/src/services/*/**',
    ban('.', 'Give this folder its place in SUBJECTS.')
  ),
  SUBJECTS.map(subject),
  clients(
    'screens',
    ban(
      `${folders('services')}|^@tanstack/`,
      'Screens reach data through hooks.',
      true
    )
  ),
  clients(
    'components',
    ban(
      `${folders('services', 'screens')}|^@tanstack/`,
      'Components take data as props.',
      true
    )
  ),
  clients(
    '{hooks,services}',
    ban(folders('screens'), 'Screens import hooks, not the reverse.')
  ),

  {
    files: ['**/test/**'],
    languageOptions: { globals: globals.jest },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  }
);
