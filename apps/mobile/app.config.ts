import 'tsx/cjs';
import { PUSH_CHANNEL_ID } from '@salon/api/push-data';
import { APP_LINK_PATHS } from '@salon/domain/app-links';
import { APP_SCHEME, DEFAULT_APPLICATION_ID, PRODUCT_NAME } from '@salon/domain/product';
import { darkColors, lightColors } from '@salon/ui/theme/colors';
import type { ExpoConfig } from 'expo/config';

const applicationId = process.env.APPLICATION_ID ?? DEFAULT_APPLICATION_ID;

// iOS and Android verify a domain's links only over HTTPS.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const linkDomain = apiUrl?.startsWith('https://') ? new URL(apiUrl).hostname : undefined;
const linkHosts = linkDomain ? [linkDomain, `*.${linkDomain}`] : [];

const androidLinkPaths = [
  ...APP_LINK_PATHS.map((path) => ({ pathPattern: path.replace('*', '.*') })),
  // A salon's link has an empty path, which only an advanced pattern (Android 12 and newer) can match.
  { pathAdvancedPattern: '/*' },
];

const permissionTexts = {
  nl: {
    NSContactsUsageDescription: 'Kies welke contacten je als klant toevoegt.',
    // Required for "Save Image" in the share sheet.
    NSPhotoLibraryAddUsageDescription: 'Bewaar de QR-code van je boekingspagina bij je foto’s.',
  },
  en: {
    NSContactsUsageDescription: 'Choose which contacts to add as clients.',
    NSPhotoLibraryAddUsageDescription: 'Save the QR code of your booking page to your photos.',
  },
};

const unusedAndroidPermissions = [
  // From Expo's project template and the installed modules.
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.WRITE_CONTACTS',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // From androidx.biometric, through expo-secure-store.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // From the Play Install Referrer library, through expo-notifications and expo-application.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // From ShortcutBadger, through expo-notifications. The app sets no badge count.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'com.vivo.notification.permission.BADGE_ICON',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: PRODUCT_NAME,
  slug: APP_SCHEME,
  scheme: APP_SCHEME,
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { nl: { ios: permissionTexts.nl }, en: { ios: permissionTexts.en } },
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  ios: {
    bundleIdentifier: applicationId,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...permissionTexts.nl },
  },
  android: {
    package: applicationId,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host }, ...androidLinkPaths],
    })),
    // The cache holds clients' personal data.
    allowBackup: false,
    blockedPermissions: unusedAndroidPermissions,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: lightColors.primary },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-contacts', { contactsPermission: permissionTexts.nl.NSContactsUsageDescription }],
    ['expo-localization', { supportedLocales: ['nl', 'en'] }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: lightColors.primary, defaultChannel: PUSH_CHANNEL_ID },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: lightColors.background,
        dark: { backgroundColor: darkColors.background },
      },
    ],
  ],
};

export default config;
