const REQUIRED_SETTINGS = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
  'EXPO_PUBLIC_OPERATOR_NAME',
  'EXPO_PUBLIC_SUPPORT_EMAIL',
  'EXPO_PUBLIC_WEB_URL',
  'APP_BUNDLE_ID',
  'GOOGLE_SERVICES_FILE',
];

/** Adds the operator's settings to app.json. */
module.exports = function createAppConfig({ config }) {
  const missingNames = REQUIRED_SETTINGS.filter((name) => !process.env[name]);
  if (missingNames.length > 0) {
    throw new Error(
      `Missing settings: ${missingNames.join(', ')}. Copy .env.example to .env and set them.`,
    );
  }
  const { APP_BUNDLE_ID, EXPO_PUBLIC_WEB_URL, GOOGLE_SERVICES_FILE } = process.env;
  const { hostname } = new URL(EXPO_PUBLIC_WEB_URL);
  const inviteLinkFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host: hostname, pathPrefix: '/invite' }],
  };
  return {
    ...config,
    ios: {
      ...config.ios,
      bundleIdentifier: APP_BUNDLE_ID,
      associatedDomains: [`applinks:${hostname}`],
    },
    android: {
      ...config.android,
      package: APP_BUNDLE_ID,
      googleServicesFile: GOOGLE_SERVICES_FILE,
      intentFilters: [inviteLinkFilter],
    },
  };
};
