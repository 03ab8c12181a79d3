// Fails if a bundle in the given export directory contains a module from dev/ or a test directory.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const PLATFORMS = ['web', 'ios', 'android'];
const FORBIDDEN_SOURCE_PATTERN = /(^|\/)(dev|test)\//;

const [exportDirectory] = process.argv.slice(2);

function listProjectSources(platform) {
  const bundleDirectory = join(exportDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(join(bundleDirectory, fileName), 'utf8')).sources,
    )
    .filter((source) => !source.includes('node_modules/'));
}

for (const platform of PLATFORMS) {
  const sources = listProjectSources(platform);
  if (!sources.some((source) => source.endsWith('src/App.tsx'))) {
    throw new Error(`The ${platform} source maps do not list src/App.tsx.`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}.`);
  }
  console.log(`${platform}: ${sources.length} project modules, none from dev/ or test/`);
}
