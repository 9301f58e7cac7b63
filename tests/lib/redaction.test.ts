import { redactError, redactText } from '@/lib/redaction';

test.each([
  ['an email address', 'Sent to a.b+c@example.co.uk today', 'Sent to [email] today'],
  ['an international email address', 'Sent to иван@пример.рф', 'Sent to [email]'],
  ['an encoded email address', 'GET /codes/a%40example.com', 'GET /codes/[email]'],
  ['a bearer token', '{"Authorization":"Bearer abc"}', '{"Authorization":"Bearer [token]"}'],
  ['a JWT', 'Invalid eyJhbGci.eyJzdWIi.c2ln-_', 'Invalid [token]'],
  ['a push token', `Device ${'a1'.repeat(32)}`, 'Device [token]'],
  [
    'the signature of a URL',
    'https://api.test/audio/1.mp3?expires=1&signature=abc failed',
    'https://api.test/audio/1.mp3?[query] failed',
  ],
])('redactText removes %s', (_description, text, expected) => {
  expect(redactText(text)).toBe(expected);
});

test.each([
  'Case 0b9f6c1e-3d52-4c1a-9a57-6f1d2e8b7c40 has no chapter 3.',
  'at Reader (address at index.android.bundle:1:482113)',
])('redactText keeps "%s"', (text) => {
  expect(redactText(text)).toBe(text);
});

test('redactError redacts the stack, which repeats the message', () => {
  expect(redactError(new Error('reader@example.com')).stack).not.toContain('reader@example.com');
});

test('redactError drops the properties of a request error', () => {
  const error = Object.assign(new Error('Failed'), { config: { token: 'token-1' } });

  expect(redactError(error)).not.toHaveProperty('config');
});

test('redactError wraps a thrown string', () => {
  expect(redactError('reader@example.com')).toEqual(new Error('[email]'));
});
