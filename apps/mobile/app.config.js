/** Both systems verify a link's host only over HTTPS on the default port. Returns null for any other `apiUrl`. */
function getLinkHost(apiUrl) {
  if (!apiUrl) {
    return null;
  }
  const { protocol, hostname, port } = new URL(apiUrl);
  return protocol === 'https:' && port === '' ? hostname : null;
}

/** Extends `app.json`, so that the server's `/open/` links open the app. On iOS, the server names the paths. */
module.exports = function addAppLinks({ config }) {
  const host = getLinkHost(process.env.EXPO_PUBLIC_API_URL);
  if (host === null) {
    return config;
  }
  const intentFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host, pathPrefix: '/open/' }],
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: { ...config.android, intentFilters: [intentFilter] },
  };
};
