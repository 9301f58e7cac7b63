import type { InternalAxiosRequestConfig } from 'axios';
import { createApiClient } from '@/api/client';
import { ServerUnreachableError } from '@/api/errors';

const SESSION_EXPIRED_BODY = '{"code":"session_expired","detail":"The token is not valid."}';

function createClient({ status = 200, data = '{}', headers = {} } = {}) {
  const adapter = jest.fn(async (config: InternalAxiosRequestConfig) => ({
    config,
    status,
    statusText: '',
    data,
    headers,
  }));
  const callbacks = {
    getToken: jest.fn(() => 'token-1'),
    onTokenRenewed: jest.fn(),
    onSessionExpired: jest.fn(),
    onReachabilityChange: jest.fn(),
    onServerTime: jest.fn(),
  };
  const api = createApiClient({ baseUrl: 'https://api.test', adapter, ...callbacks });
  return { api, adapter, ...callbacks };
}

test('a path parameter is percent-encoded', async () => {
  const { api, adapter } = createClient();

  await api.get('/cases/{case_id}', { path: { case_id: '../me?x' } });

  expect(adapter.mock.lastCall?.[0].url).toBe('/cases/..%2Fme%3Fx');
});

test('a media request carries no token', async () => {
  const { api, adapter } = createClient();

  await api.getMedia('/media/strokes.json');

  expect(adapter.mock.lastCall?.[0].headers.Authorization).toBeUndefined();
});

test("an error response rejects with the server's code", async () => {
  const { api } = createClient({ status: 404, data: '{"code":"case_not_found","detail":""}' });

  await expect(api.get('/cases', {})).rejects.toMatchObject({ code: 'case_not_found' });
});

test.each([
  [200, '<html>Accept the terms of this Wi-Fi network</html>'],
  [401, '{"message":"Proxy login required"}'],
  [502, 'Bad Gateway'],
])(
  'status %i with a body that is not the API’s counts as an unreachable server',
  async (status, data) => {
    const { api, onReachabilityChange } = createClient({ status, data });

    await expect(api.get('/me', {})).rejects.toThrow(ServerUnreachableError);
    expect(onReachabilityChange).toHaveBeenCalledWith(false);
  }
);

test('a cancelled request does not change reachability', async () => {
  const { api, onReachabilityChange } = createClient();
  const controller = new AbortController();
  controller.abort();

  await expect(api.get('/me', { signal: controller.signal })).rejects.toThrow();
  expect(onReachabilityChange).not.toHaveBeenCalled();
});

test('a renewed token is reported', async () => {
  const { api, onTokenRenewed } = createClient({ headers: { 'x-session-token': 'token-2' } });

  await api.get('/me', {});

  expect(onTokenRenewed).toHaveBeenCalledWith('token-2');
});

test('a 401 for a token that was replaced in the meantime does not end the session', async () => {
  const { api, getToken, onSessionExpired } = createClient({
    status: 401,
    data: SESSION_EXPIRED_BODY,
  });
  getToken.mockReturnValueOnce('previous-token');

  await expect(api.get('/me', {})).rejects.toThrow();
  expect(onSessionExpired).not.toHaveBeenCalled();
});
