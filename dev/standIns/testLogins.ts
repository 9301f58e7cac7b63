/** The dev server accepts these addresses as identity tokens. */
export const TEST_LOGINS = [
  { email: 'new@example.com', name: 'New reader' },
  { email: 'reader@example.com', name: 'Reader with history' },
  { email: 'subscriber@example.com', name: 'Subscriber' },
] as const;

export type TestLoginEmail = (typeof TEST_LOGINS)[number]['email'];
