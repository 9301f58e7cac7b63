import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { ApiStandIn } from '@/dev/standIns/api/apiStandIn';
import { OLDER_CASE, WEEKLY_CASE } from '@/dev/standIns/api/caseData';
import { throwApiError } from '@/dev/standIns/api/defaultHandlers';
import { advanceTime } from '@/tests/support/device';
import { getButton } from '@/tests/support/queries';
import { renderApp } from '@/tests/support/renderApp';

describe('sharing a case', () => {
  test('sends its title and https link', async () => {
    const { user, services } = await renderApp({ url: `/case/${WEEKLY_CASE.id}` });

    await user.press(getButton('Share case'));

    expect(services.shareService.shareText).toHaveBeenCalledWith({
      text: `${WEEKLY_CASE.title}, on True Crime Story`,
      url: `https://links.test/case/${WEEKLY_CASE.id}?lang=en`,
    });
  });

  test('reports a failure of the share sheet', async () => {
    const { user, services } = await renderApp({ url: `/case/${WEEKLY_CASE.id}` });
    jest.mocked(services.shareService.shareText).mockRejectedValue(new Error('No activity'));

    await user.press(getButton('Share case'));

    expect(await screen.findByText(/The link couldn’t be shared/)).toBeOnTheScreen();
  });
});

describe('opening a link', () => {
  test('goes back to Home after a cold start', async () => {
    const { user, getPathname } = await renderApp({ url: `/case/${OLDER_CASE.id}?lang=de` });

    await user.press(getButton('Back'));

    expect(getPathname()).toBe('/');
  });

  test('opens its case while another one is open', async () => {
    await renderApp({ url: `/case/${WEEKLY_CASE.id}` });

    act(() => router.navigate(`/case/${OLDER_CASE.id}?lang=de`));
    await advanceTime();

    expect(await screen.findByRole('heading', { name: OLDER_CASE.title })).toBeOnTheScreen();
  });

  test.each(['/case/', '/case/a/b/c', '/case/not%20an%20id', '/case/%E0%A4%A'])(
    'shows "Case not found" for %s',
    async (url) => {
      await renderApp({ url });

      expect(screen.getByText('Case not found')).toBeOnTheScreen();
    }
  );

  test.each(['/case/a', '/case/a/file', '/case/a/verdict'])(
    'shows "Case not found" for %s when the id matches no route of the API',
    async (url) => {
      const api = new ApiStandIn();
      api.setHandler('GET /cases/{case_id}', () => throwApiError(404, 'not_found'));

      await renderApp({ url, api });

      expect(screen.getByText('Case not found')).toBeOnTheScreen();
    }
  );

  test('links to Home from an unmatched route', async () => {
    const { user, getPathname } = await renderApp({ url: '/unknown' });

    await user.press(getButton('Go to Home'));

    expect(getPathname()).toBe('/');
  });
});
