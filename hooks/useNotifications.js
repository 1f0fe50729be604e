import { router } from 'expo-router';
import { getAlertPath } from '../constants/paths';
import { useAccount } from '../context/account';
import { useServices } from '../context/services';
import {
  selectAlerts,
  selectNotificationPrefs,
  selectUnreadAlerts,
} from '../firebase/queries/notifications';
import { markAlertsRead } from '../firebase/writes/notifications';
import { resolveNotificationPrefs } from '../league/notificationPrefs';
import { mapResult, useLiveData, useLivePages } from './useLiveData';

export const useAlerts = () => useLivePages(selectAlerts(useAccount().userId), 20);

export const useHasUnreadAlerts = () =>
  useLiveData({ ...selectUnreadAlerts(useAccount().userId), limit: 1 }).data?.length > 0;

export function useNotificationPrefs() {
  return mapResult(
    useLiveData(selectNotificationPrefs(useAccount().userId)),
    resolveNotificationPrefs,
  );
}

/** Returns a function that opens the subject of `{ alertId, kind, ...subject }` and marks it as read. */
export function useAlertOpener() {
  const { client } = useServices();
  return (alertData) => {
    router.navigate(getAlertPath(alertData));
    // After a failure the alert stays unread in the inbox.
    markAlertsRead(client, [alertData.alertId]).catch(() => {});
  };
}
