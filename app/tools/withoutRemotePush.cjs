const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications always claims Apple's push entitlement, which local notifications don't need.
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
