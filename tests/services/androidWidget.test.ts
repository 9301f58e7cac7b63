import { millisecondsInHour } from 'date-fns/constants';
import { AppRegistry } from 'react-native';
import { createWidgetService } from '@/services/widgetService.android';
import { RELEASE_TIME, WIDGET_DATA } from '@/tests/support/widgets';

const WIDGET_INFO = { widgetName: 'NextCase', widgetId: 1, width: 320, height: 140 };

const mockDrawWidget = jest.fn();
// The library's own code runs, and it looks for its native module at import, on Android only.
jest.mock('react-native-android-widget', () => {
  const { NativeModules, Platform } = jest.requireActual('react-native');
  Platform.OS = 'android';
  NativeModules.AndroidWidget = {
    getWidgetInfo: async () => [WIDGET_INFO],
    drawWidgetById: (config: unknown) => mockDrawWidget(config),
  };
  return jest.requireActual('react-native-android-widget');
});
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

type WidgetNode = {
  props: { text?: string; clickActionData?: { uri: string } };
  children: WidgetNode[];
};

function flattenTree(node: WidgetNode): WidgetNode[] {
  return [node, ...node.children.flatMap(flattenTree)];
}

function getDrawnWidget() {
  const nodes = flattenTree(mockDrawWidget.mock.lastCall[0].light);
  return {
    texts: nodes.flatMap(({ props }) => props.text ?? []),
    uris: nodes.flatMap(({ props }) => props.clickActionData?.uri ?? []),
  };
}

/** Runs the task of a new process, which has only what is in storage. */
async function runUpdateTask(width = WIDGET_INFO.width) {
  createWidgetService();
  const runTask = registerHeadlessTask.mock.lastCall![1]();
  await runTask({ ...WIDGET_INFO, width, widgetAction: 'WIDGET_UPDATE' });
}

beforeEach(() => jest.useFakeTimers({ now: RELEASE_TIME - 49.5 * millisecondsInHour }));

test('an update draws the countdown, rounded up to hours, and the last case', async () => {
  await createWidgetService().updateWidgets(WIDGET_DATA);

  expect(getDrawnWidget()).toEqual({
    texts: [
      'SEALED',
      'Case 03 opens in',
      '02',
      'days',
      '02',
      'hours',
      'CONTINUE READING',
      'The Mary Celeste',
      'Chapter 2 · 50%',
    ],
    uris: ['truecrimestory://', 'truecrimestory://case/older-case'],
  });
});

test('after a release the task announces the case without the app', async () => {
  await createWidgetService().updateWidgets(WIDGET_DATA);
  jest.setSystemTime(RELEASE_TIME);

  await runUpdateTask();

  expect(getDrawnWidget().texts).toContain('Case 03 is open');
  expect(getDrawnWidget().uris).toContain('truecrimestory://latest');
});

test('before the first launch the task draws nothing read and nothing scheduled', async () => {
  await runUpdateTask();

  expect(getDrawnWidget().texts).toEqual(
    expect.arrayContaining(['New cases open on Fridays', 'Your first case is waiting'])
  );
});

test('a narrow widget is one link to the last case', async () => {
  await createWidgetService().updateWidgets(WIDGET_DATA);

  await runUpdateTask(150);

  expect(getDrawnWidget().uris).toEqual(['truecrimestory://case/older-case']);
});

test('in Arabic the columns are mirrored', async () => {
  await createWidgetService().updateWidgets({ ...WIDGET_DATA, language: 'ar' });

  expect(getDrawnWidget().texts[0]).toBe('تابع القراءة');
});
