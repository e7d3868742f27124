const { getAndroidPreset, getIOSPreset } = require('jest-expo/config/getPlatformPreset');

const SCRIPT_PATTERN = '\\.[jt]sx?$';

/** Packages that publish ES modules or untranspiled source to the `react-native` export condition. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'lucide-react-native',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'i18n-js',
  'make-plural',
];

function createProject({ watchPlugins, maxWorkers, passWithNoTests, ...preset }) {
  const [babelJest, babelOptions] = preset.transform[SCRIPT_PATTERN];
  // Tests run the same compiled components as the app, so that render counts are the app's.
  const scriptTransform = [
    babelJest,
    { ...babelOptions, caller: { ...babelOptions.caller, supportsReactCompiler: true } },
  ];

  return {
    ...preset,
    roots: ['<rootDir>/src'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { ...preset.transform, [SCRIPT_PATTERN]: scriptTransform, '\\.mjs$': scriptTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: { ...preset.moduleNameMapper, '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: [...preset.setupFilesAfterEnv, '<rootDir>/src/testing/setUpJest.ts'],
  };
}

module.exports = {
  projects: [createProject(getIOSPreset()), createProject(getAndroidPreset())],
  // Jest's default leaves one core idle, which doubles the run on two cores.
  maxWorkers: '100%',
  // The first render of a test file loads React Native's modules.
  testTimeout: 60_000,
};
