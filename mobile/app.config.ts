import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#17532A';
const APPLICATION_ID = 'my.petik.app';

/** iOS shows these in its permission dialogs. */
const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'Petik uses the camera to take photos of products.',
    NSPhotoLibraryUsageDescription: 'Petik uses the photos that you choose as product pictures.',
    NSPhotoLibraryAddUsageDescription: 'Petik saves the payment QR code to your photos.',
  },
  'zh-Hans': {
    NSCameraUsageDescription: 'Petik 需要使用相机拍摄商品照片。',
    NSPhotoLibraryUsageDescription: 'Petik 会把您选择的照片用作商品图片。',
    NSPhotoLibraryAddUsageDescription: 'Petik 会把付款二维码保存到您的相册。',
  },
  ms: {
    NSCameraUsageDescription: 'Petik menggunakan kamera untuk mengambil gambar produk.',
    NSPhotoLibraryUsageDescription: 'Petik menggunakan foto yang anda pilih sebagai gambar produk.',
    NSPhotoLibraryAddUsageDescription: 'Petik menyimpan kod QR pembayaran ke dalam foto anda.',
  },
};

const config: ExpoConfig = {
  name: 'Petik',
  slug: 'petik',
  scheme: 'petik',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/brand/icon.png',
  locales: Object.fromEntries(
    Object.entries(PERMISSION_TEXTS).map(([languageTag, texts]) => [languageTag, { ios: texts }]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // The share sheet offers "Save Image" for the payment QR code, and iOS requires this text for it.
      NSPhotoLibraryAddUsageDescription: PERMISSION_TEXTS.en.NSPhotoLibraryAddUsageDescription,
    },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-foreground.png',
      monochromeImage: './assets/brand/adaptive-monochrome.png',
      backgroundColor: BRAND_COLOR,
    },
    // A backup would copy the sign-in and the buyer's private data to another phone.
    allowBackup: false,
    // Libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/brand/splash.png', imageWidth: 120, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-notifications',
      { icon: './assets/brand/notification.png', color: BRAND_COLOR, defaultChannel: 'orders' },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
        photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
