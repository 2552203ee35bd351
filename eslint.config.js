import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const root = import.meta.dirname;

const APP_LAYERS = ['screens', 'components', 'hooks', 'services', 'utils'];
// Toasts and questions are shown by calling a function, which any layer may do.
const CALLABLE = { components: ['./common/Toasts.tsx', './common/Confirm.tsx'] };

const appLayers = APP_LAYERS.flatMap((layer, index) =>
  APP_LAYERS.slice(0, index).map(above => ({
    target: `app/src/${layer}`,
    from: `app/src/${above}`,
    except: CALLABLE[above] ?? [],
    message: `Imports run one way: ${APP_LAYERS.join(' → ')}.`,
  })),
);

const importDirection = [
  { target: 'core', from: ['app', 'server', 'widget'], message: 'core stands alone.' },
  { target: 'app', from: ['server', 'widget'], message: 'Share code through core.' },
  { target: 'widget', from: ['app', 'server'], message: 'Share code through core.' },
  { target: 'server', from: ['app', 'widget'], message: 'Share code through core.' },
  {
    target: 'server/src/platform',
    from: 'server/src',
    except: ['./platform'],
    message: 'Subjects use the platform, never the other way round.',
  },
  {
    target: ['core/src', 'server/src', 'app/src', 'widget/src'],
    from: ['scripts', 'e2e', 'bench', 'server/test'],
    message: 'The product does not import its tests or tools.',
  },
  ...appLayers,
];

export default defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/.cache/',
    'data/',
    'data-demo/',
    'test-results/',
    'playwright-report/',
  ]),
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: {
      'import/resolver': {
        typescript: {
          project: `${root}/{app,server}/tsconfig.json`,
          noWarnOnMultipleProjects: true,
        },
      },
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-console': 'error',
      'prefer-const': 'error',
      'max-lines': ['error', 300],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: root, zones: importDirection }],
      // The compiler checks these, and they are slow because they parse every dependency.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommended],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: root } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unsafe-call': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/only-throw-error': 'error',
      '@typescript-eslint/triple-slash-reference': ['error', { path: 'always' }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['core/src/**'],
    rules: { 'import/no-nodejs-modules': 'error' },
  },
  {
    // Metro loads pictures, fonts and sounds with require(), and Jest's mock factories need it.
    files: ['app/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // Playwright's fixtures take `{}` and call `use`, which is not React's.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': 'off' },
  },
  {
    ignores: ['app/**'],
    rules: Object.fromEntries(
      expo
        .flatMap(config => Object.keys(config.rules ?? {}))
        .filter(rule => rule.startsWith('react'))
        .map(rule => [rule, 'off']),
    ),
  },
]);
