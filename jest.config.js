const expoPreset = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = ['p-limit', 'quick-lru', 'yocto-queue', 'react-error-boundary', 'pretendard', '@shopify'];
const [reactNativePattern, ...babelPatterns] = expoPreset.transformIgnorePatterns;

const commonConfig = {
  roots: ['<rootDir>/mobile', '<rootDir>/dev'],
  transform: {
    '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'], caller: { name: 'metro', platform: 'ios' } }],
  },
  transformIgnorePatterns: [
    reactNativePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ...babelPatterns,
  ],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...commonConfig,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
    },
    {
      ...commonConfig,
      displayName: 'native',
      preset: 'jest-expo',
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      testMatch: ['**/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      setupFilesAfterEnv: ['@shopify/react-native-skia/jestSetup.js', '<rootDir>/mobile/test/mockNativeModules.ts'],
    },
  ],
};
