const PLATFORMS = ['android', 'ios'];
const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify',
  '@gorhom',
  '@firebase/firestore',
  'd3-',
  'internmap',
  'jose',
  'standard-navigation',
];

function createProject(platform) {
  const babelOptions = {
    presets: ['expo/internal/babel-preset'],
    caller: { name: 'metro', bundler: 'metro', platform },
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['<rootDir>/src/**/*.test.js', '<rootDir>/test/{acceptance,app}/**/*.test.js'],
    resolver: '<rootDir>/test/support/app/resolver.cjs',
    testEnvironment: '<rootDir>/test/support/app/environment.cjs',
    transform: { '\\.[jt]sx?$': ['babel-jest', babelOptions], '\\.mjs$': ['babel-jest', babelOptions] },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
    setupFiles: ['<rootDir>/test/support/app/nativeModuleMocks.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/app/setup.js'],
  };
}

export default {
  projects: PLATFORMS.map(createProject),
  // On the emulator, a listener can miss the creation of a document while another test writes to the same database.
  maxWorkers: 1,
  workerIdleMemoryLimit: '1500MB',
  testTimeout: 150_000,
};
