// Android's alerts and its date and time dialogs take the theme's `colorAccent`, which Expo has no setting for.
const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

function setColorResource(config, value) {
  config.modResults = AndroidConfig.Colors.assignColorValue(config.modResults, {
    name: 'colorAccent',
    value,
  });
  return config;
}

function setThemeAttribute(config) {
  config.modResults = AndroidConfig.Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: 'colorAccent',
    value: '@color/colorAccent',
  });
  return config;
}

module.exports = function withAndroidAccentColor(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, (colorsConfig) => setColorResource(colorsConfig, light)],
    [withAndroidColorsNight, (colorsConfig) => setColorResource(colorsConfig, dark)],
    [withAndroidStyles, setThemeAttribute],
  ]);
};
