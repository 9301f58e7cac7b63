import { formatDuration } from '@/lib/playback';

test.each([
  [0, '0:00'],
  [68, '1:08'],
  [600, '10:00'],
  [3725, '1:02:05'],
])('%i seconds are formatted as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});
