import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { deleteDeviceToken, saveDeviceToken } from '../firebase/writes/notifications';
import { createAndroidChannel, getPermission, requestPermission } from './pushPermission';

/** Present while the server may hold a working token of this device. */
const REGISTRATION_KEY = 'push/registration';
const LAUNCH_NOTIFICATION_KEY = 'push/launchNotificationId';

/** Android repeats the tap that launched the app whenever it restores the app's task. */
async function handleLaunchResponseOnce(response, handleResponse) {
  Notifications.clearLastNotificationResponse();
  const { identifier } = response.notification.request;
  if (!identifier || identifier === (await AsyncStorage.getItem(LAUNCH_NOTIFICATION_KEY))) return;
  handleResponse(response);
  await AsyncStorage.setItem(LAUNCH_NOTIFICATION_KEY, identifier);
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
  if (launchResponse) handleLaunchResponseOnce(launchResponse, handleResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => {
    subscription.remove();
    Notifications.setNotificationHandler(null);
  };
}

/** The phone's half of PushService, with native FCM and APNs tokens. */
export function createPushService(client) {
  let tokenSubscription = null;

  async function register(userId) {
    if ((await getPermission()) !== 'granted') return;
    await createAndroidChannel();
    const storeToken = async ({ data: token }) => {
      const device = { userId, token, platform: Platform.OS };
      await AsyncStorage.setItem(REGISTRATION_KEY, JSON.stringify(device));
      await saveDeviceToken(client, device);
    };
    tokenSubscription?.remove();
    // Attached first: expo-notifications caches a failed fetch, and the token then arrives only here.
    tokenSubscription = Notifications.addPushTokenListener((token) =>
      storeToken(token).catch(() => {}),
    );
    await storeToken(await Notifications.getDevicePushTokenAsync());
  }

  /** Never rejects. Offline, the registration stays recorded, so that a later call completes it. */
  async function unregister() {
    tokenSubscription?.remove();
    const device = JSON.parse(await AsyncStorage.getItem(REGISTRATION_KEY));
    if (!device) return;
    const [serverDeletion, nativeDeletion] = await Promise.allSettled([
      deleteDeviceToken(client, device),
      Notifications.unregisterForNotificationsAsync(),
      Notifications.dismissAllNotificationsAsync(),
    ]);
    const hasStoppedPushes = [serverDeletion, nativeDeletion].some(
      ({ status }) => status === 'fulfilled',
    );
    if (hasStoppedPushes) await AsyncStorage.removeItem(REGISTRATION_KEY);
  }

  return { register, unregister, getPermission, requestPermission, subscribe };
}
