/** Applied in order. A query string can hold a signature, a token or an email address. */
const REDACTIONS: [pattern: RegExp, replacement: string][] = [
  [/\?[\w%.~-]+=[^\s"'<>)]*/g, '?[query]'],
  [/\bBearer\s+[^\s"']+/gi, 'Bearer [token]'],
  [/\beyJ[\w-]+(\.[\w-]*)+/g, '[token]'],
  [/[^\s"<>()[\]:,;/]+(@|%40)[^\s"'<>()[\]:,;/]+/g, '[email]'],
  // Push tokens, nonces and signatures. A UUID has 36 characters and is kept.
  [/[\w-]{40,}/g, '[token]'],
];

export function redactText(text: string): string {
  return REDACTIONS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text
  );
}

/** Copies the name, message and stack only: other properties can hold a request's headers. */
export function redactError(thrownValue: unknown): Error {
  const source = thrownValue instanceof Error ? thrownValue : new Error(String(thrownValue));
  const error = new Error(redactText(source.message));
  error.name = source.name;
  error.stack = source.stack && redactText(source.stack);
  return error;
}
