const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

// Packages that ship only ES modules or untranspiled React Native source.
const transformedPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify',
  '@op-engineering',
  'standard-navigation',
  'lucide-react-native',
  'd3-',
  'internmap',
  'ml-',
  'is-any-array',
  'fast-check',
  'pure-rand',
  'color-',
  'uqr',
  'jsep',
];
const transformIgnorePatterns = [`/node_modules/(?!${transformedPackages.join('|')})`];
const testPathIgnorePatterns = ['/node_modules/', '<rootDir>/e2e/'];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    testEnvironment: '<rootDir>/test/skiaEnvironment.js',
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/phone/**/*.test.ts'],
    testPathIgnorePatterns,
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setupPhone.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns,
    moduleNameMapper,
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: [...testPathIgnorePatterns, '<rootDir>/src/phone/'],
      setupFilesAfterEnv: ['<rootDir>/test/setupFastCheck.js'],
      transform: { '\\.m?[jt]sx?$': '<rootDir>/test/esbuildTransformer.js' },
      transformIgnorePatterns,
      moduleNameMapper,
      // Resolving these through the sandbox's global proxy makes numeric loops many times slower.
      sandboxInjectedGlobals: ['Math', 'Number', 'Float64Array'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
