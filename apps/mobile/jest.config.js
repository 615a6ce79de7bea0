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
  // The preset would follow tsconfig.json's path, which leads to the icons' type declarations.
  moduleNameMapper: { '^phosphor-react-native/src/icons/(.*)$': 'phosphor-react-native/src/icons/$1' },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join('|')})`],
});

// A test's time includes compiling what it first loads, which is slow until jest has a cache.
module.exports = { projects: [project('ios'), project('android')], maxWorkers: 2, testTimeout: 180_000 };
