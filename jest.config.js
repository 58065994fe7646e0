// A zone with daylight saving time and a negative offset exposes code that assumes UTC.
process.env.TZ = 'America/Chicago';

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,test,contract,content,plugins}/**/*.test.ts'],
      transformIgnorePatterns: [
        '/node_modules/(?!(d3-.*|internmap|cookie|fastify-type-provider-zod)/)',
      ],
      moduleNameMapper,
    },
    '<rootDir>/server/jest.config.js',
  ],
};
