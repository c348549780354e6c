import { availableParallelism } from 'node:os';
import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

// These packages publish untranspiled or ES-module-only code.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'kysely',
  'uuid',
];

function createProject({ watchPlugins: _watchPlugins, ...preset }) {
  const [transformer, babelOptions] = preset.transform['\\.[jt]sx?$'];
  const babelTransform = [
    transformer,
    {
      ...babelOptions,
      presets: ['babel-preset-expo'],
      plugins: ['./test/native/support/require-context-plugin.cjs'],
    },
  ];
  return {
    ...preset,
    roots: ['<rootDir>/test/native'],
    testMatch: ['**/*.test.tsx'],
    testEnvironment: '<rootDir>/test/native/support/environment.cjs',
    setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.cjs'],
    transform: { ...preset.transform, '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

export default {
  globalSetup: '<rootDir>/test/native/support/global-setup.cjs',
  globalTeardown: '<rootDir>/test/native/support/global-teardown.cjs',
  maxWorkers: Math.min(4, availableParallelism()),
  workerIdleMemoryLimit: '1500MB',
  testTimeout: 180_000,
  projects: [createProject(iosPreset), createProject(androidPreset)],
};
