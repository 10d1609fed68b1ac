import 'tsx/cjs';
import { APP_SCHEME, PRODUCT_NAME } from '@salon/domain/product';
import { darkColors, lightColors } from '@salon/ui/theme/colors';
import type { ExpoConfig } from 'expo/config';

const applicationId = process.env.APPLICATION_ID ?? 'nl.kappersagenda.app';

const config: ExpoConfig = {
  name: PRODUCT_NAME,
  slug: APP_SCHEME,
  scheme: APP_SCHEME,
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    config: { usesNonExemptEncryption: false },
    // Required for "Save Image" in the share sheet.
    infoPlist: { NSPhotoLibraryAddUsageDescription: 'Bewaar de QR-code van je boekingspagina bij je foto’s.' },
  },
  android: {
    package: applicationId,
    // The cache holds clients' personal data.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: lightColors.primary },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: ['nl', 'en'] }],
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
