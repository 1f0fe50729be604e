import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const HAS_REQUESTED_KEY = 'push/hasRequestedPermission';

export async function getPermission() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  // Android reports "denied" before the first request too, so the request itself is recorded.
  const hasRequested = await AsyncStorage.getItem(HAS_REQUESTED_KEY);
  return hasRequested || !canAskAgain ? 'denied' : 'undetermined';
}

/** Android shows neither the permission prompt nor a notification without a channel. */
export async function createAndroidChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync('default', {
    name: 'Matches and messages',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export async function requestPermission() {
  await createAndroidChannel();
  await Notifications.requestPermissionsAsync();
  await AsyncStorage.setItem(HAS_REQUESTED_KEY, 'true');
}
