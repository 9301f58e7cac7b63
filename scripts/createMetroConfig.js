const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const { createCacheVersion } = require('../config/cacheVersion');

const REPOSITORY_ROOT = path.dirname(__dirname);
const EXCLUDED_DIRECTORIES = ['server', 'content', 'screenshots', 'test-results'];

function createDirectoryPattern(directory) {
  const directoryPath = path.join(REPOSITORY_ROOT, directory, path.sep);
  return new RegExp(`^${directoryPath.replace(/[^\w]/g, '\\$&')}`);
}

/** Builds the Metro configuration of the release project (the repository root) or of `dev/`. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.cacheVersion += createCacheVersion(process.env);
  config.watchFolders = [REPOSITORY_ROOT];
  config.resolver.assetExts.push('pmtiles');
  config.resolver.blockList = [
    config.resolver.blockList,
    EXCLUDED_DIRECTORIES.map(createDirectoryPattern),
  ].flat();
  // React Native's own module transform compiles to less bytecode than Expo's, which defines a
  // getter for each export and repeats its interop helpers in each module.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: false },
  });
  return withNativeWind(config, {
    input: path.join(REPOSITORY_ROOT, 'global.css'),
    // The native default is 14, which would make a phone differ from the preview.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
