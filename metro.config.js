const { getDefaultConfig } = require('expo/metro-config');

// The app has no native tabs, so expo-router can leave their icon font out of the Android bundle.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

const config = getDefaultConfig(__dirname);

// @hookform/resolvers resolves to CommonJS, which would add a second build of react-hook-form.
config.resolver.resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    moduleName === 'react-hook-form' ? { ...context, isESMImport: true } : context,
    moduleName,
    platform,
  );

module.exports = config;
