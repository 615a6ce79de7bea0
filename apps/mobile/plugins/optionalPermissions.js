// Declares the camera, foreground location, notifications and exact alarms, and strips what their plugins add besides.
const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withPlugins,
} = require('expo/config-plugins');

const CAMERA_USE = 'The front-desk kiosk uses the camera to scan check-in codes. No picture is kept.';
const LOCATION_USE =
  'Your location sorts facilities by distance on this device, or fills in the position of a facility that you run.';
// App Store Connect rejects a binary that links this code without these (ITMS-90683), though it is never called.
const MOTION_USE = 'Facility Booking does not use motion data. Its location library holds code that could.';
const PHOTOS_USE =
  'Photos that you choose are shown on the page of a facility that you run. No others are read.';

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

// Reminders are local. With this entitlement, a free Apple account could not sign the app.
const withoutRemotePush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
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
      { cameraPermission: CAMERA_USE, microphonePermission: false, photosPermission: PHOTOS_USE },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_USE,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: MOTION_USE,
      },
    ],
    // A plugin's changes are made after those of the plugins below it.
    withoutRemotePush,
    ['expo-notifications', { icon: './assets/notification.png', color: '#7C3AED' }],
    // Not USE_EXACT_ALARM, which cannot be withdrawn and which Google Play keeps for clocks and calendars.
    [AndroidConfig.Permissions.withPermissions, ['android.permission.SCHEDULE_EXACT_ALARM']],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
    [AndroidConfig.Permissions.withBlockedPermissions, UNUSED_ON_ANDROID],
    withOptionalHardware,
  ]);
};
