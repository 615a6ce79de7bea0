import type { ExpoConfig } from 'expo/config';

const PAGE_DARK = '#111018';
const APP_ID = process.env.APP_ID ?? 'com.example.facilitybooking';

const config: ExpoConfig = {
  name: 'Facility Booking',
  slug: 'facility-booking',
  scheme: 'facilitybooking',
  version: '0.2.0',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: '#7C3AED' },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png', lang: 'en' },
  // What iOS says when it asks for a permission. Android words its own prompts.
  locales: { ko: './src/locales/ko/phonePrompts.json' },
  // The paths in tsconfig.json point at type declarations, which Metro must not follow.
  experiments: { tsconfigPaths: false },
  plugins: [
    './plugins/buildProperties.js',
    './plugins/optionalPermissions.js',
    'expo-font',
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: PAGE_DARK }],
  ],
};

export default config;
