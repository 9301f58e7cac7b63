/**
 * Returns the part of Metro's cache key that covers the `EXPO_PUBLIC_` variables. A release bundle
 * inlines them, and Metro would otherwise reuse modules that hold their previous values.
 * @type {(environment: Record<string, string | undefined>) => string}
 */
function createCacheVersion(environment) {
  return Object.keys(environment)
    .filter((name) => name.startsWith('EXPO_PUBLIC_'))
    .sort()
    .map((name) => `${name}=${environment[name]}`)
    .join('\n');
}

module.exports = { createCacheVersion };
