import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.daytide.diary';
/** Increment for every upload to a store. */
const BUILD_NUMBER = 3;

// Expo evaluates this file alone, so these repeat values of src/constants/palette.ts.
const LIGHT_PAGE_COLOR = '#F5F5F7';
const DARK_PAGE_COLOR = '#0D0F1A';
const GOLD_COLOR = '#B8922F';
const EMERGENCY_COLOR = '#B01E1E';

const FACE_ID_PERMISSION_TEXT = 'Daytide uses Face ID to unlock your diary.';
const CONTACTS_PERMISSION_TEXT =
  'Daytide copies the name and phone number of the person you choose, and nothing else.';

/** What the backup and the sign-in service store. */
const COLLECTED_DATA_TYPES = [
  'Health',
  'Name',
  'EmailAddress',
  'UserID',
  'Contacts',
  'OtherUserContent',
  'OtherDataTypes',
];

/** Apple's reason codes for the restricted APIs that React Native and the libraries call. */
const ACCESSED_API_REASONS = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Daytide',
  slug: 'daytide',
  version: '1.0.2',
  scheme: 'daytide',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },

  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { LSApplicationQueriesSchemes: ['tel'] },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([api, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${api}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },

  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
  },

  plugins: [
    './plugins/withMinimalPermissions',
    './plugins/withAsyncStorageSize',
    './plugins/withAudibleSpeech',
    './plugins/withBackToBackground',
    './plugins/withHiddenRecentsThumbnail',
    './plugins/withoutHttpCache',
    ['expo-contacts', { contactsPermission: CONTACTS_PERMISSION_TEXT }],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION_TEXT }],
    // Its extraction rules also keep the diary out of Android's device-to-device transfer, which
    // ignores `allowBackup`.
    ['expo-secure-store', { faceIDPermission: FACE_ID_PERMISSION_TEXT }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: GOLD_COLOR }],
    [
      'expo-quick-actions',
      {
        androidIcons: {
          shortcut_emergency: {
            foregroundImage: './assets/shortcut-emergency.png',
            backgroundColor: EMERGENCY_COLOR,
          },
        },
      },
    ],
    [
      'expo-splash-screen',
      {
        imageWidth: 128,
        image: './assets/splash-light.png',
        backgroundColor: LIGHT_PAGE_COLOR,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_PAGE_COLOR },
      },
    ],
  ],
};

export default config;
