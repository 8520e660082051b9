const iosPreset = require('jest-expo/ios/jest-preset');

const commonConfig = {
  modulePathIgnorePatterns: ['<rootDir>/functions/dist/', '<rootDir>/.cache/'],
};

// Test clients use Firestore's phone build, an ES module that speaks WebChannel. The Node build
// speaks gRPC, over which the emulator loses and corrupts updates (firebase/firebase-tools#8654).
const FIRESTORE_TRANSFORM = {
  '/@firebase/firestore/.+\\.js$': '<rootDir>/test/setup/esbuildTransformer.js',
};

const nodeConfig = {
  ...commonConfig,
  testEnvironment: 'node',
  transform: { '\\.tsx?$': '<rootDir>/test/setup/esbuildTransformer.js' },
};

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo/(?!react-native-action-sheet)',
  '@firebase/firestore/',
  '@gorhom',
  '@rnmapbox',
  '@sentry/react-native',
  '@shopify/flash-list',
];

const phoneConfig = {
  ...commonConfig,
  // Projects with one id share their transform cache.
  id: 'phone',
  haste: iosPreset.haste,
  moduleFileExtensions: [...iosPreset.moduleFileExtensions, 'cjs', 'node'],
  moduleNameMapper: iosPreset.moduleNameMapper,
  transform: {
    ...FIRESTORE_TRANSFORM,
    ...iosPreset.transform,
    '\\.[jt]sx?$': '<rootDir>/test/setup/phoneTransformer.js',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    ...iosPreset.transformIgnorePatterns.slice(1),
  ],
  resolver: '<rootDir>/test/setup/phoneResolver.js',
  testEnvironment: 'node',
  // `node` selects the other Firebase builds that can reach the emulators from Jest.
  testEnvironmentOptions: { customExportConditions: ['node', 'require', 'react-native'] },
  setupFiles: [
    ...iosPreset.setupFiles,
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/setup/nativeMocks.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup/phone.ts'],
};

const emulatedConfig = {
  globalSetup: '<rootDir>/test/setup/prepareEmulators.ts',
  globalTeardown: '<rootDir>/test/setup/verifyIndexes.ts',
};

module.exports = {
  testTimeout: 240_000,
  // Emulated files share the emulators' data, so they run one at a time.
  maxWorkers: 1,
  // Each acceptance file leaves its copy of the app on the worker's heap.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...nodeConfig,
      displayName: 'unit-node',
      testMatch: ['<rootDir>/{domain,functions,scripts,bench,dev}/**/*.test.ts'],
    },
    {
      ...phoneConfig,
      displayName: 'unit-phone',
      testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}', '<rootDir>/dev/**/*.test.tsx'],
    },
    {
      ...nodeConfig,
      ...emulatedConfig,
      displayName: 'rules',
      testMatch: ['<rootDir>/test/rules/**/*.test.ts'],
    },
    {
      ...nodeConfig,
      ...emulatedConfig,
      displayName: 'functions',
      testMatch: ['<rootDir>/test/functions/**/*.test.ts'],
      resolver: '<rootDir>/test/setup/backendResolver.js',
      transform: { ...FIRESTORE_TRANSFORM, ...nodeConfig.transform },
      transformIgnorePatterns: ['/node_modules/(?!@firebase/firestore/)'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/backend.ts'],
    },
    {
      ...phoneConfig,
      ...emulatedConfig,
      displayName: 'acceptance',
      testMatch: ['<rootDir>/test/acceptance/**/*.test.{ts,tsx}'],
      setupFiles: [...phoneConfig.setupFiles, '<rootDir>/test/setup/restoreNodeGlobals.ts'],
      setupFilesAfterEnv: [
        '<rootDir>/test/setup/backend.ts',
        ...phoneConfig.setupFilesAfterEnv,
        '<rootDir>/test/setup/acceptance.ts',
      ],
    },
  ],
};
