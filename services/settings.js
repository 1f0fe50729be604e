/** Expo inlines these at build time. app.config.js stops the build if one is missing. */
export function readSettings() {
  return {
    firebaseConfig: {
      apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    operator: {
      name: process.env.EXPO_PUBLIC_OPERATOR_NAME,
      supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
      webUrl: process.env.EXPO_PUBLIC_WEB_URL,
    },
  };
}
