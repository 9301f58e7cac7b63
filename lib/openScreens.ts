import { router } from 'expo-router';

type NavigationState = { index?: number; routes: Route[] };
type Route = { name: string; params?: object; state?: NavigationState };

export type OpenScreen = { pathname: string; params: { caseId?: string } };

/** Follows a nested navigator, such as the tabs, to its focused screen. */
function getPathname({ name, state }: Route): string {
  const focusedRoute = state?.routes[state.index ?? 0];
  return `/${name}${focusedRoute ? getPathname(focusedRoute) : ''}`.replace(/\/index$/, '');
}

/**
 * Lists the screens of the root stack, the tabs first. It keeps no parameter but `caseId`: a link's
 * chapter or highlight would override the stored reading position, which is newer.
 */
export function getOpenScreens(rootState: NavigationState): OpenScreen[] {
  // Expo Router wraps the root layout in one route of its own.
  const stackRoutes = rootState.routes[0]?.state?.routes ?? [];
  return stackRoutes.map((route, index) => {
    const { caseId }: OpenScreen['params'] = route.params ?? {};
    return { pathname: getPathname(route), params: index > 0 && caseId ? { caseId } : {} };
  });
}

export function reopenScreens([tabScreen, ...stackedScreens]: OpenScreen[]): void {
  // A link that launched the app is opened again by the reload.
  if (router.canDismiss()) router.dismissAll();
  if (tabScreen) router.navigate(tabScreen);
  for (const screen of stackedScreens) router.push(screen);
}
