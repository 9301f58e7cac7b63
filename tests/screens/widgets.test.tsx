import { ApiStandIn } from '@/dev/standIns/api/apiStandIn';
import { OLDER_CASE } from '@/dev/standIns/api/caseData';
import { signOut } from '@/tests/support/interactions';
import { createProgress } from '@/tests/support/progress';
import { renderApp } from '@/tests/support/renderApp';

async function renderWithProgress() {
  const api = new ApiStandIn();
  const progress = createProgress({ caseId: OLDER_CASE.id, chapterIndex: 1, offset: 0.5 });
  api.setHandler('GET /progress', () => ({ items: [progress] }));
  const { services } = await renderApp({ url: '/settings', api, isSignedIn: true });
  return () => jest.mocked(services.widgetService.updateWidgets).mock.lastCall?.[0].lastReadCase;
}

test('the widgets receive the case that was read last', async () => {
  const getLastReadCase = await renderWithProgress();

  expect(getLastReadCase()).toMatchObject({
    title: OLDER_CASE.title,
    chapterNumber: 2,
    percent: 50,
  });
});

test('sign-out clears the case from the widgets', async () => {
  const getLastReadCase = await renderWithProgress();

  await signOut();

  expect(getLastReadCase()).toBeNull();
});
