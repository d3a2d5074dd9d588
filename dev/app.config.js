module.exports = {
  name: 'Sidecard',
  slug: 'sidecard',
  scheme: 'sidecard',
  platforms: ['web'],
  web: { favicon: require.resolve('../assets/images/logo.png') },
};
