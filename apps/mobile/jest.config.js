const TRANSFORMED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  'phosphor',
  'color',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join('|')})`],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 30_000 };
