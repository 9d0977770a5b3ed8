module.exports = {
  name: 'Dipwell',
  slug: 'dipwell-dev',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: require.resolve('../assets/splash-icon.png') },
};
