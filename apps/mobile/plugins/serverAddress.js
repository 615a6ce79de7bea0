// The server's address is fixed when a phone app is built, so a wrong one has to stop the build.
const { isIPv4 } = require('node:net');

const THIS_DEVICE = /^(localhost|127\.[\d.]+|0\.0\.0\.0|\[::1\])$/;
const PRIVATE_RANGE = /^(10\.|192\.168\.|172\.(1[6-9]|2\d|3[01])\.)/;

/** @param {string | undefined} address */
const partsOf = (address = '') => (URL.canParse(address) ? new URL(address) : undefined);

/**
 * Whether the build is for a server that was started with `--lan`, which speaks plain HTTP.
 * @param {NodeJS.ProcessEnv} env
 */
function isForLanServer(env) {
  const parts = partsOf(env.EXPO_PUBLIC_API_URL);
  return parts?.protocol === 'http:' && isIPv4(parts.hostname) && PRIVATE_RANGE.test(parts.hostname);
}

/** @param {NodeJS.ProcessEnv} env */
function faultOf(env) {
  const address = env.EXPO_PUBLIC_API_URL;
  if (!address) return 'is not set. Set it to your server’s PUBLIC_URL';
  const parts = partsOf(address);
  // The app puts each path straight after it.
  if (!parts || !/^https?:\/\/[^\s/?#@]+\/*$/i.test(address)) {
    return 'must be an address with no path, such as https://booking.example';
  }
  if (THIS_DEVICE.test(parts.hostname)) return 'points at the phone itself. Set it to your server’s address';
  if (parts.protocol === 'https:') return undefined;
  if (env.EAS_BUILD_PROFILE === 'production') return 'must use https:// in a build for the stores';
  return isForLanServer(env) ? undefined : 'must use https://, unless it is one that `--lan` printed';
}

/**
 * Throws unless a release build could reach its server.
 * @param {NodeJS.ProcessEnv} env
 */
function assertServerAddress(env) {
  const fault = faultOf(env);
  if (fault) throw new Error(`EXPO_PUBLIC_API_URL ${fault}.`);
}

module.exports = { assertServerAddress, isForLanServer };
