// Exports the iOS and Android release bundles, and checks their modules and size.
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { EXAMPLE_SETTINGS } from './exampleSettings.mjs';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BYTECODE_BYTES = 6_100_000;
const NON_RELEASE_SOURCE_PATTERN = /^(dev|tests|e2e)\//;
/** Metro prefers `name.ts` to `name.android.tsx`, so a wrong extension swaps these without an error. */
const PLATFORM_SOURCES = {
  ios: ['services/widgetService.tsx', 'widgets/iosWidget.tsx'],
  android: ['services/widgetService.android.tsx', 'widgets/androidWidget.tsx'],
};

function isForbiddenSource(source, platform) {
  const otherPlatform = platform === 'ios' ? 'android' : 'ios';
  return (
    NON_RELEASE_SOURCE_PATTERN.test(source) || PLATFORM_SOURCES[otherPlatform].includes(source)
  );
}

function findProblems(bundlePath, platform) {
  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const sources = sourceMap.sources.map((source) => source.replace(/^\//, ''));
  const problems = [
    ...sources
      .filter((source) => isForbiddenSource(source, platform))
      .map((source) => `contains ${source}`),
    ...PLATFORM_SOURCES[platform]
      .filter((source) => !sources.includes(source))
      .map((source) => `lacks ${source}`),
  ];

  const byteCount = statSync(bundlePath).size;
  console.log(`${bundlePath}: ${byteCount} bytes, ${sources.length} modules`);
  if (byteCount > MAX_BYTECODE_BYTES) {
    problems.push(`is ${byteCount} bytes, over the limit of ${MAX_BYTECODE_BYTES}`);
  }
  return problems.map((problem) => `${bundlePath} ${problem}`);
}

execSync(`expo export --source-maps --output-dir ${OUTPUT_DIRECTORY}`, {
  stdio: 'inherit',
  env: { ...EXAMPLE_SETTINGS, ...process.env },
});

const { fileMetadata } = JSON.parse(
  readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8')
);
const problems = ['ios', 'android'].flatMap((platform) =>
  findProblems(path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle), platform)
);

if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exit(1);
}
