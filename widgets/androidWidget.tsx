import type { ReactNode } from 'react';
import { FlexWidget, TextWidget, type FlexWidgetStyle } from 'react-native-android-widget';
import { colors } from '@/lib/colors';
import { getCountdownInHours } from '@/lib/countdown';
import { i18n } from '@/lib/i18n';
import { getWritingDirection, type Language } from '@/lib/languages';
import { formatTwoDigits } from '@/lib/numbers';
import { getFontStyle, TEXT_VARIANTS, type TextVariant } from '@/lib/typography';
import { getWidgetContent } from '@/lib/widgetContent';
import type { WidgetContent, WidgetData } from '@/types/widgets';

// The library calls these components as plain functions, so they can use no hooks or fragments.
// It lays a widget out from left to right in every language.

const MIN_TWO_COLUMN_WIDTH = 240;

function isRightToLeft(language: Language): boolean {
  return getWritingDirection(language) === 'rtl';
}

function orderForLanguage(children: ReactNode[], language: Language): ReactNode[] {
  return isRightToLeft(language) ? [...children].reverse() : children;
}

function getColumnStyle(language: Language): FlexWidgetStyle {
  return { alignItems: isRightToLeft(language) ? 'flex-end' : 'flex-start', flexGap: 3 };
}

function createLinkProps(uri: string, labels: string[]) {
  return {
    clickAction: 'OPEN_URI',
    clickActionData: { uri },
    accessibilityLabel: labels.join('. '),
  };
}

function Label({
  text,
  variant,
  language,
  maxLines = 1,
}: {
  text: string;
  variant: TextVariant;
  language: Language;
  maxLines?: number;
}) {
  const { typeface, fontSize, color } = TEXT_VARIANTS[variant];
  return (
    <TextWidget
      text={variant === 'overline' ? text.toUpperCase() : text}
      maxLines={maxLines}
      truncate="END"
      // The launcher fixes the widget's size, and a widget cannot scroll.
      allowFontScaling={false}
      style={{
        fontFamily: getFontStyle(typeface, language).fontFamily,
        fontSize,
        color: colors[color],
        textAlign: isRightToLeft(language) ? 'right' : 'left',
      }}
    />
  );
}

function ProgressBar({ fraction, language }: { fraction: number; language: Language }) {
  const percent = Math.round(fraction * 100);
  const segments = [
    <FlexWidget
      key="read"
      style={{ flex: percent, width: 0, height: 4, backgroundColor: colors.accent }}
    />,
    <FlexWidget key="unread" style={{ flex: 100 - percent, width: 0, height: 4 }} />,
  ];
  return (
    <FlexWidget
      style={{
        flexDirection: 'row',
        width: 'match_parent',
        marginTop: 3,
        borderRadius: 2,
        overflow: 'hidden',
        backgroundColor: colors.surfaceRaised,
      }}>
      {orderForLanguage(segments, language)}
    </FlexWidget>
  );
}

/** Android updates a widget every 30 minutes at best, so the countdown has no minutes. */
function getCountdownParts(release: WidgetContent['release'], now: number, language: Language) {
  if (release.state !== 'countdown') return [];
  const countdown = getCountdownInHours(release.releaseTime, now);
  return (['days', 'hours'] as const).map((unit) => ({
    digits: formatTwoDigits(countdown[unit]),
    unitLabel: i18n.t(`home.countdown.${unit}`, { lng: language, count: countdown[unit] }),
  }));
}

export function AndroidWidget({
  data,
  now,
  width,
}: {
  data: WidgetData;
  now: number;
  width: number;
}) {
  const { language } = data;
  const { release, reading, url } = getWidgetContent(data, now);
  const countdownParts = getCountdownParts(release, now, language);
  const releaseLabels = [
    release.message,
    ...countdownParts.map(({ digits, unitLabel }) => `${digits} ${unitLabel}`),
  ];
  const readingLabels = [reading.overline, reading.title, reading.detail];
  const columnStyle = getColumnStyle(language);
  const cardStyle: FlexWidgetStyle = {
    width: 'match_parent',
    height: 'match_parent',
    padding: 14,
    borderRadius: 22,
    backgroundColor: colors.background,
  };

  const countdownCells = countdownParts.map(({ digits, unitLabel }) => (
    <FlexWidget key={unitLabel} style={{ alignItems: 'center' }}>
      <Label text={digits} variant="numeral" language={language} />
      <Label text={unitLabel} variant="caption" language={language} />
    </FlexWidget>
  ));
  const status =
    release.state === 'countdown' ? (
      <FlexWidget style={columnStyle}>
        <Label text={release.message} variant="caption" language={language} />
        <FlexWidget style={{ flexDirection: 'row', flexGap: 14 }}>
          {orderForLanguage(countdownCells, language)}
        </FlexWidget>
      </FlexWidget>
    ) : (
      <Label text={release.message} variant="cardTitle" language={language} maxLines={3} />
    );
  const progressBar = reading.fraction > 0 && (
    <ProgressBar fraction={reading.fraction} language={language} />
  );
  const spacer = <FlexWidget style={{ flex: 1 }} />;

  if (width < MIN_TWO_COLUMN_WIDTH) {
    return (
      <FlexWidget
        {...createLinkProps(url, [...releaseLabels, ...readingLabels])}
        style={{ ...cardStyle, ...columnStyle }}>
        {status}
        {spacer}
        <Label text={reading.title} variant="captionStrong" language={language} maxLines={2} />
        {progressBar}
      </FlexWidget>
    );
  }

  const halfStyle: FlexWidgetStyle = { ...columnStyle, flex: 1, width: 0, height: 'match_parent' };
  const columns = [
    <FlexWidget key="release" {...createLinkProps(release.url, releaseLabels)} style={halfStyle}>
      <Label text={release.overline} variant="overline" language={language} />
      {spacer}
      {status}
    </FlexWidget>,
    <FlexWidget
      key="divider"
      style={{ width: 1, height: 'match_parent', backgroundColor: colors.border }}
    />,
    <FlexWidget key="reading" {...createLinkProps(reading.url, readingLabels)} style={halfStyle}>
      <Label text={reading.overline} variant="overline" language={language} />
      {spacer}
      <Label text={reading.title} variant="cardTitle" language={language} maxLines={2} />
      <Label text={reading.detail} variant="caption" language={language} />
      {progressBar}
    </FlexWidget>,
  ];
  return (
    <FlexWidget style={{ ...cardStyle, flexDirection: 'row', flexGap: 12 }}>
      {orderForLanguage(columns, language)}
    </FlexWidget>
  );
}
