import { userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { readdirSync } from 'node:fs';
import type { ComponentType, ReactNode } from 'react';
import { ApiStandIn } from '@/dev/standIns/api/apiStandIn';
import { SERVER_TIME } from '@/dev/standIns/api/caseData';
import { ServicesProvider } from '@/providers/services';
import { advanceTime, PHONE_WINDOW, setWindowSize, type WindowSize } from '@/tests/support/device';
import { createTestServices, storeSession } from '@/tests/support/testServices';
import type { Services } from '@/types/services';

/** Long enough for a cached query's restore, refetch and save, which are separate timers. */
const STARTUP_DURATION_MS = 50;

export type RenderAppOptions = {
  url?: string;
  isSignedIn?: boolean;
  /** Pass a stand-in to set its handlers before the first request. */
  api?: ApiStandIn;
  services?: Partial<Services>;
  /** Routes to add, by file name without extension, to test a hook under the real providers. */
  extraRoutes?: Record<string, ComponentType>;
  deviceTime?: string;
  windowSize?: WindowSize;
};

/** renderRouter's `appDir` with `overrides` mistakes `+native-intent` for a route. */
function loadAppRoutes() {
  const routeNames = readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.tsx'))
    .map((path) => path.replace(/\.tsx$/, ''));
  return Object.fromEntries(routeNames.map((name) => [name, jest.requireActual(`@/app/${name}`)]));
}

/** Renders the real routes under stand-in services and fake timers, and waits for the start. */
export async function renderApp({
  url = '/',
  isSignedIn = false,
  api = new ApiStandIn(),
  services: serviceOverrides,
  extraRoutes = {},
  deviceTime = SERVER_TIME,
  windowSize = PHONE_WINDOW,
}: RenderAppOptions = {}) {
  jest.useFakeTimers({ now: new Date(deviceTime) });
  setWindowSize(windowSize);
  const services = { ...createTestServices(api), ...serviceOverrides };
  if (isSignedIn) await storeSession(services);

  function Wrapper({ children }: { children: ReactNode }) {
    return <ServicesProvider services={services}>{children}</ServicesProvider>;
  }
  const view = renderRouter(
    { ...loadAppRoutes(), ...(extraRoutes as Record<string, () => null>) },
    { initialUrl: url, wrapper: Wrapper }
  );
  await advanceTime();
  await advanceTime(STARTUP_DURATION_MS);

  return {
    api,
    services,
    user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }),
    getPathname: view.getPathname,
    /** Ends the app and starts it again at `nextUrl`, with the same storage and services. */
    async restartApp(nextUrl = '/'): Promise<void> {
      view.unmount();
      await advanceTime();
      const nextDeviceTime = new Date().toISOString();
      await renderApp({
        url: nextUrl,
        api,
        services,
        extraRoutes,
        deviceTime: nextDeviceTime,
        windowSize,
      });
    },
  };
}
