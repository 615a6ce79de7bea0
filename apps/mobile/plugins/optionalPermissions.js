// Declares the camera, foreground location and notifications, and strips what their plugins add besides.
const { AndroidConfig, withAndroidManifest, withPlugins } = require('expo/config-plugins');

const CAMERA_USE = 'The front-desk kiosk uses the camera to scan check-in codes. No picture is kept.';
const LOCATION_USE =
  'Your location sorts facilities by distance on this device, or fills in the position of a facility that you run.';

const UNUSED_ON_ANDROID = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACTIVITY_RECOGNITION',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

// Google Play takes these permissions to mean that the hardware is required, and hides the app without it.
const OPTIONAL_HARDWARE = ['camera', 'camera.autofocus', 'location', 'location.gps', 'location.network'];

const withOptionalHardware = (config) =>
  withAndroidManifest(config, (mod) => {
    const names = OPTIONAL_HARDWARE.map((name) => `android.hardware.${name}`);
    const { manifest } = mod.modResults;
    manifest['uses-feature'] = [
      ...(manifest['uses-feature'] ?? []).filter((feature) => !names.includes(feature.$['android:name'])),
      ...names.map((name) => ({ $: { 'android:name': name, 'android:required': 'false' } })),
    ];
    return mod;
  });

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withOptionalPermissions(config) {
  const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY;
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
  const hasMapKey = { ios: Boolean(iosGoogleMapsApiKey), android: Boolean(androidGoogleMapsApiKey) };

  return withPlugins({ ...config, extra: { ...config.extra, hasMapKey } }, [
    ['expo-camera', { cameraPermission: CAMERA_USE, microphonePermission: false, recordAudioAndroid: false }],
    // `cameraPermission: false` here would take the camera from the whole app.
    [
      'expo-image-picker',
      { cameraPermission: CAMERA_USE, microphonePermission: false, photosPermission: false },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_USE,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    'expo-notifications',
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
    [AndroidConfig.Permissions.withBlockedPermissions, UNUSED_ON_ANDROID],
    withOptionalHardware,
  ]);
};
