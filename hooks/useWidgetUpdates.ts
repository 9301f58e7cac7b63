import { hashKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useCases } from '@/hooks/useCases';
import { usePreferences } from '@/hooks/usePreferences';
import { useLatestProgress } from '@/hooks/useProgress';
import { useSchedule } from '@/hooks/useSchedule';
import { createWidgetData } from '@/lib/widgetData';
import { useServices } from '@/providers/services';
import { useAppSelector } from '@/store/hooks';

export function useWidgetUpdates(): void {
  const { widgetService } = useServices();
  const scheduleQuery = useSchedule();
  const casesQuery = useCases();
  const isLoading = scheduleQuery.isPending || casesQuery.isPending;
  const data = createWidgetData({
    language: usePreferences().language,
    schedule: scheduleQuery.data,
    cases: casesQuery.data?.items ?? [],
    latestProgress: useLatestProgress(),
    deviceOffsetMs: useAppSelector((state) => state.clock.deviceOffsetMs),
  });
  // Most saved positions change nothing that a widget shows.
  const dataHash = hashKey([data]);

  const updateWidgets = useEffectEvent(() => void widgetService.updateWidgets(data));
  useEffect(() => {
    if (!isLoading) updateWidgets();
  }, [isLoading, dataHash]);
}
