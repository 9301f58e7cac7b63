import { expect, test } from '@/e2e/support/fixtures';

test('with the permission denied, the toggle reverts and links to the system settings', async ({
  page,
}) => {
  await page.goto('/settings');
  const toggle = page.getByRole('switch', { name: 'New-case alerts' });

  await toggle.click();
  await page.getByRole('button', { name: 'Deny' }).click();

  await expect(page.getByRole('link', { name: 'Open system settings' })).toBeVisible();
  await expect(toggle).not.toBeChecked();
});

test('the server stores the device token while the alerts are on', async ({ page }) => {
  const waitForDeviceResponse = (method: string) =>
    page.waitForResponse(
      (response) => response.url().includes('/devices') && response.request().method() === method
    );
  await page.goto('/');

  const registration = waitForDeviceResponse('PUT');
  await page.getByRole('button', { name: 'Turn on new-case alerts' }).click();
  await page.getByRole('button', { name: 'Allow' }).click();
  expect((await registration).status()).toBe(204);

  const deletion = waitForDeviceResponse('DELETE');
  await page.goto('/settings');
  await page.getByRole('switch', { name: 'New-case alerts', checked: true }).click();
  expect((await deletion).status()).toBe(204);
});

test('/latest opens the newest case', async ({ page, api }) => {
  const [newestCase] = await api.getCases();

  await page.goto('/latest');

  await expect(page).toHaveURL(new RegExp(`/case/${newestCase?.id}`));
});
