import type { Page } from '@playwright/test';
import { subMinutes } from 'date-fns/subMinutes';
import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pressButton } from '@/e2e/support/controls';
import { PYTHON_PATH, SERVER_DIRECTORY } from '@/e2e/support/databases';
import { expect, test as base } from '@/e2e/support/fixtures';
import { waitForCode } from '@/e2e/support/signIn';

const EDITOR_EMAIL = 'editor@example.com';
const CASE_TITLE = 'The Empty Station';
const TEMPLATE_DIRECTORY = path.join(
  SERVER_DIRECTORY,
  'true_crime_story/back_office/case_template'
);

// Overriding a worker fixture gives this file a server of its own, so no other test sees its case.
const test = base.extend({
  apiUrl: [({ apiUrl }, provide) => provide(apiUrl), { scope: 'worker' }],
});
test.use({ viewport: { width: 1280, height: 800 }, timezoneId: 'Asia/Tokyo' });

function replaceInFile(filePath: string, oldText: string, newText: string): void {
  writeFileSync(filePath, readFileSync(filePath, 'utf8').replace(oldText, newText));
}

/** Returns the path of a ZIP of the template in five languages, with a mistyped year. */
function createCaseArchive(): string {
  const directory = test.info().outputPath('case');
  cpSync(TEMPLATE_DIRECTORY, directory, { recursive: true });
  replaceInFile(path.join(directory, 'case.yaml'), 'year: 1900', 'year: 19OO');
  replaceInFile(path.join(directory, 'en/case.yaml'), 'The title of the case', CASE_TITLE);
  for (const language of ['ar', 'de', 'ja', 'ru']) {
    cpSync(path.join(directory, 'en'), path.join(directory, language), { recursive: true });
  }
  execFileSync(PYTHON_PATH, ['-m', 'zipfile', '--create', `${directory}.zip`, directory]);
  return `${directory}.zip`;
}

async function fillEnglishText(page: Page, groupName: string, text: string): Promise<void> {
  await page.getByRole('group', { name: groupName }).getByLabel('English').fill(text);
}

test('an editor publishes a case, and a reader sees it only from its Friday', async ({
  page,
  secondPage: readerPage,
  api,
}) => {
  await test.step('sign in', async () => {
    await page.goto(`${api.url}/editor`);
    await page.getByLabel('Email address').fill(EDITOR_EMAIL);
    await pressButton(page, 'Send code');
    await page.getByLabel('Six-digit code').fill(await waitForCode(api, EDITOR_EMAIL));
    await pressButton(page, 'Sign in');
    await expect(page.getByText('09:00 GMT+9').first()).toBeVisible();
  });

  await test.step('upload the case', async () => {
    await page.getByRole('link', { name: 'Upload a case' }).click();
    await page.getByLabel('ZIP file').setInputFiles(createCaseArchive());
    await pressButton(page, 'Upload and check');
    await expect(page.getByRole('heading', { name: '1 problem to fix' })).toBeVisible();
  });

  await test.step('fix the reported line, which the link selects', async () => {
    await page.getByRole('link', { name: 'Line 6' }).click();
    await expect(page.getByLabel('case.yaml')).toBeFocused();
    await page.keyboard.insertText('year: 1900');
    await pressButton(page, 'Save and check again');
    await pressButton(page, 'Save as a draft');
  });

  await test.step('define the verdict options', async () => {
    await page.getByRole('link', { name: 'Define options' }).click();
    await fillEnglishText(page, 'Question', 'What happened?');
    await fillEnglishText(page, 'Option 1', 'An accident');
    await fillEnglishText(page, 'Option 2', 'A crime');
    await pressButton(page, 'Add an option');
    await fillEnglishText(page, 'Option 3', 'A hoax');
    await pressButton(page, 'Save verdict');
  });

  const releaseTime = await test.step('schedule it', async () => {
    const friday = await page.getByLabel('Free Friday').inputValue();
    await pressButton(page, 'Schedule');
    await expect(page.getByText('The case is scheduled.')).toBeVisible();
    return new Date(friday);
  });

  await test.step('the reader cannot see it shortly before the release', async () => {
    await api.setClock(subMinutes(releaseTime, 10));
    await expect
      .poll(async () => (await (await api.request.get('/schedule')).json()).nextReleaseAt)
      .not.toBeNull();
    await readerPage.goto('/library');
    await expect(readerPage.getByText('The Dark Light')).toBeVisible();
    await expect(readerPage.getByText(CASE_TITLE)).toHaveCount(0);
  });

  await test.step('the reader sees it on its Friday', async () => {
    await api.setClock(releaseTime);
    await readerPage.reload();
    await expect(readerPage.getByText(CASE_TITLE)).toBeVisible();
  });
});
