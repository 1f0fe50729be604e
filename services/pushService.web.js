/** Browsers have no FCM or APNs device token. Alerts still arrive in the app's inbox. */
export function createPushService() {
  return {
    register: async () => {},
    unregister: async () => {},
    getPermission: async () => 'unsupported',
    requestPermission: async () => {},
    subscribe: () => () => {},
  };
}
