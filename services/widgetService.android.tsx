import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { getDeviceLanguage } from '@/lib/deviceLanguage';
import type { WidgetData, WidgetService } from '@/types/widgets';
import { AndroidWidget } from '@/widgets/androidWidget';

const WIDGET_DATA_STORAGE_KEY = 'widget.data';

/** Nothing is stored for a widget that is added before the first launch. */
async function loadWidgetData(): Promise<WidgetData> {
  const json = await AsyncStorage.getItem(WIDGET_DATA_STORAGE_KEY);
  return json
    ? JSON.parse(json)
    : { language: getDeviceLanguage(), releases: [], lastReadCase: null };
}

/** Call this from the entry module: Android runs the task handler without mounting a component. */
export function createWidgetService(): WidgetService {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const data = await loadWidgetData();
    renderWidget(<AndroidWidget data={data} now={Date.now()} width={widgetInfo.width} />);
  });

  return {
    async updateWidgets(data) {
      await AsyncStorage.setItem(WIDGET_DATA_STORAGE_KEY, JSON.stringify(data));
      await requestWidgetUpdate({
        widgetName: 'NextCase',
        renderWidget: ({ width }) => <AndroidWidget data={data} now={Date.now()} width={width} />,
      });
    },
  };
}
