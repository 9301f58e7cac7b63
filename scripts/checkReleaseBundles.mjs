// Exports the iOS and Android release bundles, and checks their modules and size.
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { EXAMPLE_SETTINGS } from './exampleSettings.mjs';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BYTECODE_BYTES = 6_100_000;
const NON_RELEASE_SOURCE_PATTERN = /^\/?(dev|tests|e2e)\//;

function findProblems(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const problems = sources
    .filter((source) => NON_RELEASE_SOURCE_PATTERN.test(source))
    .map((source) => `contains ${source}`);

  // Guards the pattern above against a change in how source maps name their modules.
  if (!sources.some((source) => /^\/?registerApp\.tsx$/.test(source))) {
    problems.push('has a source map that does not name registerApp.tsx');
  }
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
  findProblems(path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle))
);

if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exit(1);
}
