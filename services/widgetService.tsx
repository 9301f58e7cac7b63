import { createWidget } from 'expo-widgets';
import { colors } from '@/lib/colors';
import { getWidgetContent, getWidgetUpdateTimes } from '@/lib/widgetContent';
import type { WidgetService } from '@/types/widgets';
import { IosWidget } from '@/widgets/iosWidget';

/**
 * The iOS implementation. It needs the same extension as `widgetService.android.tsx`, because Metro
 * would resolve a `.ts` file first, on Android too.
 */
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
