import { fetchCases } from '@/api/cases';
import { createApiClient } from '@/api/client';
import { createQueryCache } from '@/api/queryCache';
import { createScheduleQuery, fetchSchedule } from '@/api/schedule';
import { createWidgetData } from '@/lib/widgetData';
import { serverTimeSet } from '@/store/clockSlice';
import { updateNotifications } from '@/store/notifications';
import { permissionChecked } from '@/store/notificationsSlice';
import { loadState } from '@/store/persistence';
import { selectLatestProgress } from '@/store/progress';
import { createAppStore } from '@/store/store';
import type { Services } from '@/types/services';

type RefreshServices = Pick<
  Services,
  'apiUrl' | 'httpAdapter' | 'pushService' | 'tokenStorage' | 'widgetService'
>;

function ignoreEvent(): void {}

/**
 * Updates the notifications and widgets without a screen. The app may be running with a store of
 * its own, so this store is never saved, and the requests are a guest's, which renew no session.
 */
export async function refreshInBackground(services: RefreshServices): Promise<void> {
  const { pushService, widgetService } = services;
  const store = createAppStore(await loadState(services.tokenStorage));
  const api = createApiClient({
    baseUrl: services.apiUrl,
    adapter: services.httpAdapter,
    getToken: () => null,
    onTokenRenewed: ignoreEvent,
    onSessionExpired: ignoreEvent,
    onReachabilityChange: ignoreEvent,
    onServerTime: (serverTimeMs) => store.dispatch(serverTimeSet(serverTimeMs)),
  });

  const schedule = await fetchSchedule(api);
  // Otherwise an offline launch would restore the notifications of an older schedule.
  await createQueryCache().saveQueryData(createScheduleQuery(api).queryKey, schedule);
  store.dispatch(permissionChecked(await pushService.hasPermission()));
  const state = store.getState();
  await updateNotifications(pushService, state, schedule);

  const { language } = state.preferences;
  const { items: cases } = await fetchCases(api, language);
  await widgetService.updateWidgets(
    createWidgetData({
      language,
      schedule,
      cases,
      latestProgress: selectLatestProgress(state),
      deviceOffsetMs: state.clock.deviceOffsetMs,
    })
  );
}
