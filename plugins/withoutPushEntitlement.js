const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications adds the push entitlement, and the app sends only local notifications. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
