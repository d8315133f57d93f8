const path = require('node:path');

const { version } = require('./package.json');
const { dark, light } = require('./src/theme/colors.json');

const BUNDLE_ID = 'mx.apapacho.app';
const BACKGROUND_LOCATION_PROMPT =
  'Apapacho comparte la ruta del paseo con el dueño del perro, aunque bloquees tu teléfono. Solo durante el paseo.';

/** @type {(context: import('expo/config').ConfigContext) => import('expo/config').ExpoConfig} */
module.exports = function createExpoConfig({ projectRoot }) {
  // Expo resolves assets from the project root, which is `dev/` for the dev entry.
  const getAssetPath = (name) =>
    `./${path.relative(projectRoot, path.join(__dirname, 'assets', name))}`;
  const googleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

  return {
    name: 'Apapacho',
    slug: 'apapacho',
    description: 'Tu perro, en casa de alguien de confianza.',
    version,
    scheme: 'apapacho',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    platforms: ['ios', 'android', 'web'],
    icon: getAssetPath('icon.png'),
    ios: { bundleIdentifier: BUNDLE_ID, infoPlist: { CFBundleDevelopmentRegion: 'es-MX' } },
    android: {
      package: BUNDLE_ID,
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon.png'),
        monochromeImage: getAssetPath('adaptive-icon.png'),
        backgroundColor: light.header,
      },
      permissions: [
        // expo-task-manager schedules a persisted job, which crashes without this.
        'android.permission.RECEIVE_BOOT_COMPLETED',
        // Android 13 hides the tracking service's notification without this.
        'android.permission.POST_NOTIFICATIONS',
      ],
      // Expo's native template requests it, and the app draws over no other.
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
      // Keeps cached messages, addresses and the session out of cloud backups.
      allowBackup: false,
    },
    web: { favicon: './assets/favicon.png', lang: 'es-MX', themeColor: light.header },
    extra: { hasGoogleMapsApiKey: Boolean(googleMapsApiKey) },
    plugins: [
      'expo-font',
      'expo-image',
      ['expo-localization', { supportedLocales: ['es-MX'] }],
      [
        'expo-splash-screen',
        {
          image: getAssetPath('splash.png'),
          imageWidth: 200,
          backgroundColor: light.header,
          dark: { backgroundColor: dark.header },
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission:
            'Apapacho usa la cámara para las fotos de tu perfil, tu verificación y los perros.',
          photosPermission: 'Apapacho usa solo las fotos que tú elijas compartir.',
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Apapacho usa tu ubicación para buscar cuidadores cerca de ti y para compartirla mientras cuidas a un perro.',
          locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_PROMPT,
          locationAlwaysPermission: BACKGROUND_LOCATION_PROMPT,
          motionUsagePermission: false,
          isIosBackgroundLocationEnabled: true,
          isAndroidBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    ],
  };
};
