jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async () => 'file:///table.png'),
}));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [{ timeZone: 'Europe/London' }]),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchImageLibraryAsync: jest.fn(async () => ({
    assets: [{ uri: 'file:///photo.heic', width: 4000, height: 3000 }],
  })),
}));

jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: async () => ({ uri: 'file:///small.jpg', base64: 'c21hbGw=' }) };
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: { manipulate: () => ({ resize() {}, renderAsync: async () => image }) },
  };
});

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'native-token' })),
  addPushTokenListener: jest.fn(() => ({ remove() {} })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

// The SDK's transports don't run under these presets. The browser tests cover them.
jest.mock('../../../firebase/authPersistence', () => ({}));
jest.mock('../../../firebase/reads', () => require('./fakeBackend').reads);
jest.mock('firebase/auth', () => require('./fakeBackend').authSdk);
jest.mock('firebase/firestore', () => require('./fakeBackend').firestoreSdk);
jest.mock('firebase/functions', () => require('./fakeBackend').functionsSdk);

beforeEach(async () => {
  jest.clearAllMocks();
  require('expo-notifications').getPermissionsAsync.mockResolvedValue({ granted: true });
  await require('@react-native-async-storage/async-storage').clear();
});
