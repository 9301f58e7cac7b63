import { millisecondsInDay } from 'date-fns/constants';
import { createWidget } from 'expo-widgets';
import { runInNewContext } from 'node:vm';
import { RELEASE_TIME, WIDGET_DATA } from '@/tests/support/widgets';
import type { WidgetData } from '@/types/widgets';

const mockUpdateTimeline = jest.fn();
jest.mock('expo-widgets', () => ({
  createWidget: jest.fn(() => ({ updateTimeline: mockUpdateTimeline })),
}));
jest.mock('@expo/ui/swift-ui', () => ({}));

// The file extension keeps the Android preset from resolving its own implementation.
const { createWidgetService } = jest.requireActual('@/services/widgetService.tsx');

const NOW = RELEASE_TIME - 3 * millisecondsInDay;
const FAMILIES = ['systemSmall', 'systemMedium', 'accessoryRectangular', 'accessoryCircular'];
const COMPONENT_NAMES = [
  'AccessoryWidgetBackground',
  'Divider',
  'HStack',
  'Image',
  'Link',
  'ProgressView',
  'Spacer',
  'Text',
  'VStack',
  'ZStack',
];

async function publishTimeline(
  data: WidgetData = WIDGET_DATA
): Promise<{ date: Date; props: object }[]> {
  jest.useFakeTimers({ now: NOW });
  await createWidgetService().updateWidgets(data);
  return mockUpdateTimeline.mock.lastCall[0];
}

/** Evaluates the serialized layout as the extension does: with `@expo/ui` and nothing of the app. */
function renderLayoutToJson(props: object | undefined, widgetFamily: string): string {
  const createNode = (type: string, nodeProps: object) => ({ type, ...nodeProps });
  const layout = runInNewContext(`(${jest.mocked(createWidget).mock.lastCall![1]})`, {
    ...jest.requireActual<object>('@expo/ui/swift-ui/modifiers'),
    ...Object.fromEntries(COMPONENT_NAMES.map((name) => [name, name])),
    _jsx: createNode,
    _jsxs: createNode,
  });
  return JSON.stringify(layout(props, { widgetFamily }));
}

test('the timeline changes at the release and a day later, without the app', async () => {
  const timeline = await publishTimeline();

  expect(timeline).toMatchObject([
    { date: new Date(NOW), props: { content: { release: { state: 'countdown' } } } },
    { date: new Date(RELEASE_TIME), props: { content: { release: { state: 'justReleased' } } } },
    {
      date: new Date(RELEASE_TIME + millisecondsInDay),
      props: { content: { release: { state: 'nothingScheduled' } } },
    },
  ]);
});

test('an empty timeline entry holds no null, which a property list cannot store', async () => {
  const timeline = await publishTimeline({ language: 'en', releases: [], lastReadCase: null });

  expect(JSON.stringify(timeline)).not.toContain('null');
});

describe.each(FAMILIES)('the %s layout', (family) => {
  test('counts down to the release and links to the last case', async () => {
    const [entry] = await publishTimeline();

    const json = renderLayoutToJson(entry?.props, family);

    expect(json).toContain(`"date":"${new Date(RELEASE_TIME).toISOString()}"`);
    expect(json).toContain('"url":"truecrimestory://case/older-case"');
  });

  test('links to the new case after the release, with no countdown', async () => {
    const [, entry] = await publishTimeline();

    const json = renderLayoutToJson(entry?.props, family);

    expect(json).toContain('"url":"truecrimestory://latest"');
    expect(json).not.toContain('"date"');
  });
});

test.each(FAMILIES.slice(0, 3))(
  'the %s layout shows nothing read and nothing scheduled',
  async (family) => {
    const [entry] = await publishTimeline({ language: 'en', releases: [], lastReadCase: null });

    const json = renderLayoutToJson(entry?.props, family);

    expect(json).toContain('New cases open on Fridays');
    expect(json).toContain('Your first case is waiting');
  }
);

test('the placeholder renders without props', async () => {
  await publishTimeline();

  expect(renderLayoutToJson({}, 'systemSmall')).toContain('"systemName":"lock"');
});
