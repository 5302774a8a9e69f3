const EVERYWHERE = ['types', 'constants'];
const LOOK = ['theme.ts', 'styles', 'i18n', 'assets'];
const WIDGETS = ['components', 'hooks'];
const FOR_SCREENS = [...LOOK, ...WIDGETS, 'store', 'review', 'domain'];

/** What each part of the shipped app may import, besides `EVERYWHERE`. */
const MAY_IMPORT = {
  types: [],
  constants: [],
  domain: [],
  reading: ['domain'],
  review: ['domain'],
  store: ['reading', 'review', 'domain'],
  ...Object.fromEntries(LOOK.map(part => [part, LOOK])),
  ...Object.fromEntries(
    WIDGETS.map(part => [part, [...WIDGETS, ...LOOK, 'domain']]),
  ),
  screens: FOR_SCREENS,
  'App.tsx': ['screens', ...FOR_SCREENS],
  specs: [],
  services: ['specs'],
  'index.js': ['App.tsx', 'services'],
};
const SHIPPED = Object.keys(MAY_IMPORT);

const zones = SHIPPED.map(target => ({
  target,
  from: [...SHIPPED, 'dev', 'test'].filter(
    part => ![target, ...EVERYWHERE, ...MAY_IMPORT[target]].includes(part),
  ),
  message: 'See the layers in docs/architecture.md.',
}));

const OFFLINE = 'Nothing leaves the device.';
const NETWORK_GLOBALS = [
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'EventSource',
  'navigator',
  // These would reach the ones above under another name.
  'global',
  'globalThis',
  'self',
  'window',
];
const NOT_IN_HERMES = 'Hermes lacks this, although Node has it.';

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', 'coverage/', 'Pods/', '!.*.js'],
  env: { es2021: true },
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  rules: { 'react-native/no-inline-styles': 'error' },
  overrides: [
    { files: ['test/**'], env: { jest: true } },
    {
      files: SHIPPED.map(part =>
        part.includes('.') ? `./${part}` : `${part}/**`,
      ),
      excludedFiles: ['**/*.test.*'],
      rules: {
        'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...NETWORK_GLOBALS.map(name => ({ name, message: OFFLINE })),
          ...['structuredClone', 'TextDecoder', 'crypto'].map(name => ({
            name,
            message: NOT_IN_HERMES,
          })),
        ],
        'no-restricted-imports': [
          'error',
          {
            name: 'react-native',
            importNames: ['Networking', 'Share'],
            message: OFFLINE,
          },
          {
            name: '@dr.pogodin/react-native-fs',
            importNames: ['downloadFile', 'uploadFiles', 'scanFile'],
            message: OFFLINE,
          },
        ],
        'no-restricted-properties': [
          'error',
          { object: 'Linking', property: 'openURL', message: OFFLINE },
          ...[
            { property: 'toSorted' },
            { object: 'Object', property: 'groupBy' },
            { object: 'Map', property: 'groupBy' },
            { object: 'Intl', property: 'Segmenter' },
            { object: 'Intl', property: 'RelativeTimeFormat' },
          ].map(use => ({ ...use, message: NOT_IN_HERMES })),
        ],
        'no-restricted-syntax': [
          'error',
          ...['Literal[value', 'TemplateElement[value.raw'].map(node => ({
            selector: `${node}=/^(https?|wss?):/]`,
            message: OFFLINE,
          })),
        ],
      },
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['**/*.test.*', 'test/**'],
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
  ],
};
