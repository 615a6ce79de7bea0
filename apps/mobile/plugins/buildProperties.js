// What the native projects need in order to launch and to reach the server.
const { withPlugins } = require('expo/config-plugins');
const { assertServerAddress, isForLanServer } = require('./serverAddress');

const LAN_USE = 'This preview build connects to a Facility Booking server on your own network.';

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withBuildProperties(config) {
  // Bundling refuses it too, but only after the native code has been compiled.
  if (['preview', 'production'].includes(process.env.EAS_BUILD_PROFILE)) assertServerAddress(process.env);
  const isLan = isForLanServer(process.env);
  const infoPlist = { ...config.ios.infoPlist, ...(isLan && { NSLocalNetworkUsageDescription: LAN_USE }) };

  return withPlugins({ ...config, ios: { ...config.ios, infoPlist } }, [
    [
      'expo-build-properties',
      {
        // Built with Xcode 27, an app without the scene life cycle dies at launch. SDK 58 has it by default.
        ios: { enableSceneSupport: true },
        android: { usesCleartextTraffic: isLan },
      },
    ],
  ]);
};
