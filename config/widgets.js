/** The widget services in `services/` address the widget by this name. */
const WIDGET_NAME = 'NextCase';
const WIDGET_LABEL = 'Next case';
const WIDGET_DESCRIPTION = 'Counts down to the next case and returns you to your reading.';
/** The shortest period that Android allows. */
const ANDROID_UPDATE_PERIOD_MS = 30 * 60 * 1000;

/** An Android widget cannot use the fonts that the app loads at run time. */
const ANDROID_FONTS = [
  'ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf',
  'ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf',
  'ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf',
  'ibm-plex-sans-arabic/600SemiBold/IBMPlexSansArabic_600SemiBold.ttf',
  'literata/600SemiBold/Literata_600SemiBold.ttf',
  'noto-naskh-arabic/600SemiBold/NotoNaskhArabic_600SemiBold.ttf',
  'pt-mono/400Regular/PTMono_400Regular.ttf',
].map((path) => `./node_modules/@expo-google-fonts/${path}`);

/** @param {string} applicationId */
function createWidgetPlugins(applicationId) {
  const iosWidget = {
    name: WIDGET_NAME,
    displayName: WIDGET_LABEL,
    description: WIDGET_DESCRIPTION,
    ios: {
      // StandBy shows the small family.
      supportedFamilies: [
        'systemSmall',
        'systemMedium',
        'accessoryCircular',
        'accessoryRectangular',
      ],
    },
  };
  const androidWidget = {
    name: WIDGET_NAME,
    label: WIDGET_LABEL,
    description: WIDGET_DESCRIPTION,
    minWidth: '130dp',
    minHeight: '130dp',
    targetCellWidth: 4,
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
    updatePeriodMillis: ANDROID_UPDATE_PERIOD_MS,
  };
  return [
    [
      'expo-widgets',
      {
        bundleIdentifier: `${applicationId}.widgets`,
        groupIdentifier: `group.${applicationId}`,
        widgets: [iosWidget],
      },
    ],
    ['react-native-android-widget', { fonts: ANDROID_FONTS, widgets: [androidWidget] }],
  ];
}

module.exports = { createWidgetPlugins };
