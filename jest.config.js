const PUBLISHED_AS_ESM = [
  '@?react-native',
  '@react-navigation',
  '@rneui',
  '@shopify/flash-list',
  'nanoid',
  'standard-navigation',
];
const transformIgnorePatterns = [
  `node_modules/(?!${PUBLISHED_AS_ESM.join('|')})`,
];

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['**/*.test.ts', '!**/test/browser/**'],
      setupFiles: ['<rootDir>/test/seedProperties.ts'],
      transformIgnorePatterns,
    },
    {
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      testMatch: ['**/*.test.tsx'],
      setupFilesAfterEnv: ['<rootDir>/test/setUpScreens.ts'],
      transformIgnorePatterns,
    },
    {
      displayName: 'browser',
      testMatch: ['**/test/browser/*.test.ts'],
    },
  ],
};
