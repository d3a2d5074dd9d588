module.exports = {
  name: 'Sidecard',
  slug: 'sidecard',
  scheme: 'sidecard',
  platforms: ['web'],
  web: { favicon: '../assets/images/logo.png' },
};
