import { expect, test, type Page } from '@playwright/test';
import type { ParseKeys } from 'i18next';
import type { TestLoginEmail } from '@/dev/standIns/testLogins';
import { createAuthHeaders, createEmailAddress, type ApiDriver } from '@/e2e/support/apiDriver';
import { i18n } from '@/lib/i18n';
import type { SignInResult } from '@/types/api';

export type TestAccount = SignInResult & { email: string };

function getString(key: ParseKeys): string {
  return i18n.t(key, { lng: test.info().project.use.locale });
}

/** The server mails a code after it has answered the request. */
export async function waitForCode(api: ApiDriver, email: string): Promise<string> {
  await expect(() => api.getLastCode(email)).toPass();
  return api.getLastCode(email);
}

export function getCodeField(page: Page) {
  return page.getByRole('textbox', { name: getString('signIn.codeLabel') });
}

export async function submitEmail(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: getString('signIn.emailLabel') }).fill(email);
  await page.getByRole('button', { name: getString('signIn.sendCode') }).click();
}

/** The URL changes after the screen unmounts. A reload in between would open `/sign-in` again. */
async function waitForSignInToClose(page: Page): Promise<void> {
  await expect(page).not.toHaveURL(/sign-in/);
}

export async function submitMailedCode(page: Page, api: ApiDriver, email: string): Promise<void> {
  await expect(getCodeField(page)).toBeAttached();
  await getCodeField(page).fill(await waitForCode(api, email));
  await expect(getCodeField(page)).not.toBeAttached();
  await waitForSignInToClose(page);
}

/** Completes the sign-in screen, which must be open. */
export async function signInThroughScreen(
  page: Page,
  api: ApiDriver,
  email = createEmailAddress()
): Promise<void> {
  await submitEmail(page, email);
  await submitMailedCode(page, api, email);
}

/**
 * Completes the sign-in screen, which must be open. A worker's tests share these accounts, so a
 * test that changes its account should use `signInByApi`.
 */
export async function signInAsTestLogin(page: Page, email: TestLoginEmail): Promise<void> {
  const googleButton = page.getByRole('button', { name: getString('signIn.continueWith.google') });
  await googleButton.click();
  await page.getByRole('dialog').getByRole('button', { name: email }).click();
  await waitForSignInToClose(page);
}

/** Signs in on no device. An address that has an account gets another session of it. */
export async function createSession(
  api: ApiDriver,
  email = createEmailAddress()
): Promise<TestAccount> {
  await api.request.post('/auth/email/request', { data: { email } });
  const code = await waitForCode(api, email);
  const response = await api.request.post('/auth/email/verify', { data: { email, code } });
  const session: SignInResult = await response.json();
  return { ...session, email };
}

/** Stores a session in the preview. Call it before the page's first navigation. */
export async function signInByApi(
  page: Page,
  api: ApiDriver,
  email?: string
): Promise<TestAccount> {
  const session = await createSession(api, email);
  // The account's language replaces the device's.
  await api.request.patch('/me', {
    headers: createAuthHeaders(session.token),
    data: { language: test.info().project.use.locale },
  });
  await page.addInitScript(({ token, userId }) => {
    // The script runs at every page load, and must not undo a later sign-out.
    if (location.protocol !== 'http:' || localStorage.getItem('store.userId')) return;
    localStorage.setItem('store.userId', JSON.stringify({ version: 1, value: userId }));
    localStorage.setItem('preview.sessionToken', token);
  }, session);
  return session;
}
