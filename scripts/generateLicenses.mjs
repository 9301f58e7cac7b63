// Writes the license notices of the app's runtime packages, for the About screen.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = 'assets/licenses.json';
const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice)/i;
/** Runtime packages depend on these, but neither they nor their dependencies reach the app. */
const NON_RUNTIME_PACKAGE_PATTERN = new RegExp(
  [
    '^@babel/(?!runtime)',
    '^@expo/(?!metro-runtime|ui)',
    '^@react-native/(codegen|community-cli-plugin|gradle-plugin)',
    '^(@types/|@jest/|@testing-library/|babel-|jest-|metro|hermes-)',
    '^(expo-dev-|expo-modules-autolinking|firebase$|lightningcss|react-devtools-core|yargs)',
  ].join('|')
);

const lockEntries = JSON.parse(readFileSync('package-lock.json', 'utf8')).packages;

function resolveDirectory(parentDirectory, name) {
  const directory = path.posix.join(parentDirectory, 'node_modules', name);
  if (directory in lockEntries) return directory;
  if (parentDirectory === '.') throw new Error(`package-lock.json has no entry for ${name}.`);
  return resolveDirectory(path.posix.dirname(parentDirectory), name);
}

function collectDirectories(parentDirectory, directoriesByName = new Map()) {
  for (const name of Object.keys(lockEntries[parentDirectory].dependencies ?? {})) {
    if (directoriesByName.has(name) || NON_RUNTIME_PACKAGE_PATTERN.test(name)) continue;
    const directory = resolveDirectory(parentDirectory || '.', name);
    directoriesByName.set(name, directory);
    collectDirectories(directory, directoriesByName);
  }
  return directoriesByName;
}

/** A package without a license file gets the address of its license's standard text. */
function readParagraphs(directory, license) {
  const text = readdirSync(directory)
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .sort()
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .join('\n\n');
  return (text || `https://spdx.org/licenses/${license}.html`)
    .split(/\n\s*\n/)
    .map((paragraph) =>
      paragraph
        .replace(/[-=]{4,}/g, '')
        .replace(/\s+/g, ' ')
        .trim()
    )
    .filter(Boolean);
}

// Most notices share their paragraphs, so each paragraph is stored once.
const paragraphs = [];
function storeParagraph(paragraph) {
  if (!paragraphs.includes(paragraph)) paragraphs.push(paragraph);
  return paragraphs.indexOf(paragraph);
}

const packages = [...collectDirectories('')]
  .sort(([firstName], [secondName]) => firstName.localeCompare(secondName, 'en'))
  .map(([name, directory]) => {
    const manifest = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
    const license = manifest.license ?? manifest.licenses[0].type;
    const paragraphIndexes = readParagraphs(directory, license).map(storeParagraph);
    return { name, license, paragraphIndexes };
  });

writeFileSync(OUTPUT_PATH, `${JSON.stringify({ packages, paragraphs })}\n`);
