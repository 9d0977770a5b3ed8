module.exports = {
  name: 'Dipwell',
  slug: 'dipwell-dev',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: '../assets/splash-icon.png' },
};
