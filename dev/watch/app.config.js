module.exports = {
  name: 'Medley watch preview',
  slug: 'medley-watch',
  platforms: ['web'],
  experiments: { reactCompiler: true },
};
