const { availableParallelism } = require('node:os');

// A zone with daylight saving time and a negative offset exposes code that assumes UTC.
process.env.TZ = 'America/Chicago';

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

// Prefixes of the packages that publish only ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'react-error-boundary',
  'd3-',
  'internmap',
  'cookie',
  'fastify-type-provider-zod',
];
const transformIgnorePatterns = [
  `/node_modules/(?!(.*/node_modules/)?(${TRANSFORMED_PACKAGES.join('|')}))`,
  '/node_modules/@react-native/babel-preset/',
];

/** Every platform runs the device modules, the acceptance checks and the record screens. */
function createPlatformProject(platform, extraAppDirectories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // Node's export conditions let axios reach the fake API over loopback.
    testEnvironment: 'node',
    testMatch: [
      '<rootDir>/src/**/*.test.tsx',
      ...['acceptance', 'records', ...extraAppDirectories].map(
        (directory) => `<rootDir>/test/app/${directory}/*.test.tsx`,
      ),
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpPlatform.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    moduleNameMapper,
    transformIgnorePatterns,
  };
}

module.exports = {
  // On a cold cache, the first test of a worker also transforms React Native.
  testTimeout: 180_000,
  // More workers could exhaust PostgreSQL's default connection limit.
  maxWorkers: Math.min(availableParallelism(), 4),
  // Each whole-app test file loads React Native again, and a worker would grow to 2 GB.
  workerIdleMemoryLimit: '600MB',
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,test,contract,content,plugins}/**/*.test.ts'],
      moduleNameMapper,
      transformIgnorePatterns,
    },
    '<rootDir>/server/jest.config.js',
    createPlatformProject('ios', ['herd', 'today', 'reference']),
    createPlatformProject('android', ['signal', 'dosing', 'files']),
  ],
};
