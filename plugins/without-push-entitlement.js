const { withEntitlementsPlist } = require('expo/config-plugins');

/** Removes the push entitlement that expo-widgets always adds. List it before that plugin: mods run in reverse. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
};
