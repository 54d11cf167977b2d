const path = require('node:path');

const { getConfig } = require('expo/config');

// Only what Metro needs of the production configuration. Native projects are built from the root.
const { name, slug, scheme, version, userInterfaceStyle, experiments } = getConfig(path.dirname(__dirname), {
  skipPlugins: true,
}).exp;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  experiments: { reactCompiler: experiments.reactCompiler },
  platforms: ['android', 'ios', 'web'],
};
