module.exports = {
  displayName: 'server',
  rootDir: '..',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{server,dev/api}/**/*.test.ts'],
  transformIgnorePatterns: ['/node_modules/(?!(cookie|fastify-type-provider-zod)/)'],
};
