import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = path.join(__dirname, '../../dist/_expo/static/js');
const EXCLUDED_SOURCE_PATTERN = /^\/(dev|test|e2e|bench|server)\/|^\/src\/.*\.test\./;

for (const platform of ['ios', 'android']) {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const mapFileName = readdirSync(directory).find((name) => name.endsWith('.map'));
  assert(mapFileName, `${directory} holds no source map`);
  const { sources } = JSON.parse(readFileSync(path.join(directory, mapFileName), 'utf8')) as {
    sources: string[];
  };

  assert(sources.includes('/src/App.tsx'), `the ${platform} source map does not list /src/App.tsx`);
  const excludedSources = sources.filter((source) => EXCLUDED_SOURCE_PATTERN.test(source));
  assert(
    excludedSources.length === 0,
    `the ${platform} bundle includes ${excludedSources.join(', ')}`,
  );
}
console.log('The release bundles hold no development or test code.');
