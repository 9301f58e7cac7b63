/** The required-reason APIs that React Native and the Expo modules declare in their own manifests. */
const REASONS_BY_API_CATEGORY = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  // 1C8F.1 covers the app group that the widgets read.
  UserDefaults: ['1C8F.1', 'CA92.1'],
};

/** What the server stores with an account. Crashlytics declares its data in its own manifest. */
const COLLECTED_DATA_TYPES = [
  'DeviceID',
  'EmailAddress',
  'OtherUserContent',
  'ProductInteraction',
  'PurchaseHistory',
  'UserID',
];

module.exports = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
};
