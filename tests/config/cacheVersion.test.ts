import { createCacheVersion } from '@/config/cacheVersion';

test.each(['EXPO_PUBLIC_API_URL', 'EXPO_PUBLIC_GOOGLE_SERVICES_JSON'])(
  'the cache version changes with %s',
  (name) => {
    expect(createCacheVersion({ [name]: 'new' })).not.toBe(createCacheVersion({ [name]: 'old' }));
  }
);

test('the cache version ignores a variable that is not inlined', () => {
  expect(createCacheVersion({ BUILD_NUMBER: '2' })).toBe(createCacheVersion({}));
});
