import { createWidget } from 'expo-widgets';
import { colors } from '@/lib/colors';
import { getWidgetContent, getWidgetUpdateTimes } from '@/lib/widgetContent';
import type { WidgetService } from '@/types/widgets';
import { IosWidget } from '@/widgets/iosWidget';

/** The iOS implementation. Android has `widgetService.android.tsx`. */
export function createWidgetService(): WidgetService {
  const widget = createWidget('NextCase', IosWidget);
  return {
    async updateWidgets(data) {
      const locale = `${data.language}@numbers=latn`;
      widget.updateTimeline(
        getWidgetUpdateTimes(data, Date.now()).map((time) => ({
          date: new Date(time),
          props: { content: getWidgetContent(data, time), colors, locale },
        }))
      );
    },
  };
}
