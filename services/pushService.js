import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { deleteDeviceToken, saveDeviceToken } from '../firebase/writes/notifications';

const HAS_REQUESTED_KEY = 'push/hasRequestedPermission';

async function getPermission() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  // Android reports "denied" before the first request too, so the request itself is recorded.
  const hasRequested = await AsyncStorage.getItem(HAS_REQUESTED_KEY);
  return hasRequested || !canAskAgain ? 'denied' : 'undetermined';
}

/** Android shows neither the permission prompt nor a notification without a channel. */
async function createAndroidChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync('default', {
    name: 'Matches and messages',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function requestPermission() {
  await createAndroidChannel();
  await Notifications.requestPermissionsAsync();
  await AsyncStorage.setItem(HAS_REQUESTED_KEY, 'true');
}

/** `shouldShow` and `onOpen` receive a push's data: `{ kind, alertId, userId, ...subject }`. */
function subscribe({ shouldShow, onOpen }) {
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const isShown = shouldShow(request.content.data ?? {});
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });
  const handleResponse = ({ notification }) => {
    Notifications.clearLastNotificationResponse();
    onOpen(notification.request.content.data ?? {});
  };
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

/** The phone's half of PushService, with native FCM and APNs tokens. */
export function createPushService(client) {
  let device = null;
  let tokenSubscription = null;

  async function register(userId) {
    if ((await getPermission()) !== 'granted') return;
    await createAndroidChannel();
    const storeToken = ({ data: token }) => {
      device = { userId, token, platform: Platform.OS };
      return saveDeviceToken(client, device);
    };
    tokenSubscription?.remove();
    const nativeToken = await Notifications.getDevicePushTokenAsync();
    // A rotated token that fails to save is stored by the next register call.
    tokenSubscription = Notifications.addPushTokenListener((rotated) =>
      storeToken(rotated).catch(() => {}),
    );
    await storeToken(nativeToken);
  }

  /** Either step stops the pushes, and neither may block a sign-out while offline. */
  async function unregister() {
    tokenSubscription?.remove();
    await Promise.allSettled([
      device && deleteDeviceToken(client, device),
      Notifications.unregisterForNotificationsAsync(),
    ]);
    device = null;
  }

  return { register, unregister, getPermission, requestPermission, subscribe };
}
