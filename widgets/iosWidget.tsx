import {
  AccessoryWidgetBackground,
  Divider,
  HStack,
  Image,
  Link,
  ProgressView,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  containerBackground,
  environment,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  padding,
  textCase,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';
import type { ColorName } from '@/lib/colors';
import type { WidgetContent } from '@/types/widgets';

/** The system's placeholder has no props. */
type IosWidgetProps =
  | { content: WidgetContent; colors: Record<ColorName, string>; locale: string }
  | { content?: undefined };

/**
 * The `widget` directive serializes this function for the widget extension, where only its
 * parameters and `@expo/ui` exist: it can use no other import and no Babel helper (spread syntax).
 * StandBy shows the small family, enlarged and without its container background.
 */
export function IosWidget(props: IosWidgetProps, context: WidgetEnvironment): JSX.Element {
  'widget';
  if (!props.content) {
    return <Image systemName="lock" modifiers={[containerBackground('black', 'widget')]} />;
  }
  const { content, colors, locale } = props;
  const { release, reading } = content;
  const symbols = {
    countdown: 'lock',
    justReleased: 'lock.open',
    nothingScheduled: 'hourglass',
  } as const;
  const symbol = symbols[release.state];
  const rootModifiers = [
    environment('locale', locale),
    environment('colorScheme', 'dark'),
    containerBackground(colors.background, 'widget'),
    widgetURL(content.url),
  ];
  // The lock screen and StandBy at night turn a color's brightness into opacity.
  const isVibrant = context.widgetRenderingMode === 'vibrant';

  const createTextModifiers = (
    color: ColorName,
    fontOptions: Parameters<typeof font>[0],
    lineCount: number
  ) => [
    font(fontOptions),
    foregroundStyle(colors[isVibrant ? 'text' : color]),
    lineLimit(lineCount),
    minimumScaleFactor(0.6),
    multilineTextAlignment('leading'),
  ];
  const renderCaption = (text: string) => (
    <Text modifiers={createTextModifiers('textMuted', { size: 12 }, 1)}>{text}</Text>
  );
  const renderTitle = (text: string, size: number, lineCount: number) => (
    <Text
      modifiers={createTextModifiers(
        'text',
        { size, design: 'serif', weight: 'semibold' },
        lineCount
      )}>
      {text}
    </Text>
  );
  const renderOverline = (text: string) => (
    <Text
      modifiers={createTextModifiers('accent', { size: 11, design: 'monospaced' }, 1).concat(
        textCase('uppercase')
      )}>
      {text}
    </Text>
  );
  // The system advances a relative date by itself, between timeline entries.
  const renderCountdown = (releaseTime: number, size: number, lineCount: number) => (
    <Text
      date={new Date(releaseTime)}
      dateStyle="relative"
      modifiers={createTextModifiers('text', { size, design: 'monospaced' }, lineCount)}
    />
  );
  const renderStatus = (size: number, lineCount: number) =>
    release.state === 'countdown' ? (
      <VStack alignment="leading" spacing={2}>
        {renderCaption(release.message)}
        {renderCountdown(release.releaseTime, size, lineCount)}
      </VStack>
    ) : (
      renderTitle(release.message, size, 2)
    );
  const releaseHeader = (
    <HStack spacing={5}>
      <Image systemName={symbol} size={10} color={colors.accent} />
      {renderOverline(release.overline)}
      <Spacer />
    </HStack>
  );
  const progressBar = reading.fraction > 0 && (
    <ProgressView value={reading.fraction} modifiers={[tint(colors.accent)]} />
  );

  switch (context.widgetFamily) {
    case 'accessoryCircular':
      return (
        <ZStack modifiers={rootModifiers}>
          <AccessoryWidgetBackground />
          <VStack spacing={1} modifiers={[padding({ all: 6 })]}>
            <Image systemName={symbol} size={release.state === 'countdown' ? 11 : 22} />
            {release.state === 'countdown' && (
              <Text
                date={new Date(release.releaseTime)}
                dateStyle="relative"
                modifiers={[
                  font({ size: 11 }),
                  lineLimit(2),
                  minimumScaleFactor(0.6),
                  multilineTextAlignment('center'),
                ]}
              />
            )}
          </VStack>
        </ZStack>
      );
    case 'accessoryRectangular':
      return (
        <VStack alignment="leading" spacing={1} modifiers={rootModifiers}>
          {renderStatus(15, 1)}
          {renderCaption(reading.title)}
        </VStack>
      );
    case 'systemMedium':
      return (
        <HStack spacing={14} modifiers={rootModifiers}>
          <Link destination={release.url}>
            <VStack
              alignment="leading"
              modifiers={[frame({ maxWidth: 130, alignment: 'leading' })]}>
              {releaseHeader}
              <Spacer />
              {renderStatus(22, 2)}
            </VStack>
          </Link>
          <Divider />
          <Link destination={reading.url}>
            <VStack alignment="leading" spacing={5}>
              <HStack>
                {renderOverline(reading.overline)}
                <Spacer />
              </HStack>
              <Spacer />
              {renderTitle(reading.title, 19, 2)}
              {renderCaption(reading.detail)}
              {progressBar}
            </VStack>
          </Link>
        </HStack>
      );
    default:
      return (
        <VStack alignment="leading" spacing={4} modifiers={rootModifiers}>
          {releaseHeader}
          {renderStatus(18, 1)}
          <Spacer minLength={0} />
          {renderTitle(reading.title, 14, 2)}
          {progressBar}
        </VStack>
      );
  }
}
