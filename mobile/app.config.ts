import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#17532A';
const APPLICATION_ID = 'my.petik.app';

const config: ExpoConfig = {
  name: 'Petik',
  slug: 'petik',
  scheme: 'petik',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: { package: APPLICATION_ID, googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined },
  plugins: [['expo-splash-screen', { backgroundColor: BRAND_COLOR }]],
  experiments: { reactCompiler: true },
};

export default config;
