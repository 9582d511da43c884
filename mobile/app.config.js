const NAVY = '#0A3D6E';
const CAMERA_PERMISSION = 'Wrenchbook uses the camera to photograph your work and to scan barcodes.';
const GOOGLE_MAPS_ANDROID_API_KEY = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

export default {
  name: 'Wrenchbook',
  slug: 'wrenchbook',
  scheme: 'wrenchbook',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './src/assets/icon.png',
  primaryColor: NAVY,
  locales: { es: './src/i18n/locales/es/permissions.json' },
  ios: {
    bundleIdentifier: 'app.wrenchbook',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // Required by the share sheet's Save Image action.
      NSPhotoLibraryAddUsageDescription: 'Wrenchbook saves the photos that you choose to your library.',
      NSLocalNetworkUsageDescription: "Wrenchbook connects to your company's server when it is on this network.",
    },
  },
  android: {
    package: 'app.wrenchbook',
    // A backup would copy customer data to a cloud account, and restore a stale queue onto another phone.
    allowBackup: false,
    // Expo's template and libraries declare these. The system's pickers work without them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: {
      foregroundImage: './src/assets/adaptive-icon.png',
      monochromeImage: './src/assets/adaptive-icon.png',
      backgroundColor: '#F2A71B',
    },
  },
  extra: { hasAndroidMapsKey: Boolean(GOOGLE_MAPS_ANDROID_API_KEY) },
  plugins: [
    ['expo-splash-screen', { image: './src/assets/splash-icon.png', imageWidth: 112, backgroundColor: NAVY }],
    ['expo-camera', { cameraPermission: CAMERA_PERMISSION, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Wrenchbook lets you attach photos from your library to a job.',
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: "Wrenchbook uses your position to place a customer's pin on the map.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never shown. The library links Core Motion, so App Store Connect rejects a build without this text.
        motionUsagePermission: 'Wrenchbook does not read your motion or fitness activity.',
        isAndroidBackgroundLocationEnabled: false,
      },
    ],
    './plugins/withoutPushEntitlement.cjs',
    ['expo-notifications', { icon: './src/assets/notification-icon.png', color: NAVY }],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_API_KEY }],
    '@react-native-community/datetimepicker',
    './plugins/withAsyncStorageSize.cjs',
  ],
};
