const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'nativewind',
  '@reduxjs',
  'immer',
  'react-redux',
  'standard-navigation',
  'uqr',
];

const project = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
});

// The first render in a file loads React Native, which is slow on a busy machine.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 300_000 };
