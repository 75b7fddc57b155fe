const productionConfig = require('../../app.json');

// The production configuration under other identifiers, so that both builds can be installed on one phone.
const { expo } = JSON.parse(JSON.stringify(productionConfig).replaceAll('"./', '"../../'));

module.exports = {
  ...expo,
  name: `${expo.name} Dev`,
  scheme: `${expo.scheme}-dev`,
  // Metro's QR code has the scheme `exp+SLUG`.
  slug: `${expo.slug}-dev`,
  ios: { ...expo.ios, bundleIdentifier: `${expo.ios.bundleIdentifier}.dev` },
  // Gradle rejects a `googleServicesFile` that does not list the package, and the dev API sends no real push.
  android: { ...expo.android, package: `${expo.android.package}.dev`, googleServicesFile: undefined },
};
