const { withInfoPlist } = require('expo/config-plugins');

/**
 * Removes the local network keys that expo-dev-client adds. Its own build phase for releases
 * declares no input, so Xcode may run it before Info.plist exists. A development build still
 * connects to Metro by address; it only stops discovering servers through Bonjour.
 */
function withoutLocalNetworkKeys(config) {
  return withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.NSBonjourServices;
    delete modConfig.modResults.NSLocalNetworkUsageDescription;
    return modConfig;
  });
}

module.exports = withoutLocalNetworkKeys;
