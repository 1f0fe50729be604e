import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { getAlertPath } from '../constants/paths';
import { useAccount } from '../context/account';
import { useIsOffline } from '../context/connection';
import { useServices } from '../context/services';
import {
  selectAlerts,
  selectNotificationPrefs,
  selectUnreadAlerts,
} from '../firebase/queries/notifications';
import { markAlertsRead } from '../firebase/writes/notifications';
import { resolveNotificationPrefs } from '../league/notificationPrefs';
import { useIsAppActive } from './useIsAppActive';
import { mapResult, useLiveData, useLivePages } from './useLiveData';
import { useRequest } from './useRequest';

const PERMISSION_QUERY_KEY = ['pushPermission'];

export const useAlerts = () => useLivePages(selectAlerts(useAccount().userId), 20);

export const useHasUnreadAlerts = () =>
  useLiveData({ ...selectUnreadAlerts(useAccount().userId), limit: 1 }).data?.length > 0;

export function useNotificationPrefs() {
  return mapResult(
    useLiveData(selectNotificationPrefs(useAccount().userId)),
    resolveNotificationPrefs,
  );
}

/** `permission` is granted, denied, undetermined or unsupported. It is re-read on return to the app. */
export function usePushPermission() {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => push.getPermission(),
    enabled: useIsAppActive(),
  });
  const request = useRequest(() => push.requestPermission(), {
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY }),
  });
  return { permission, requestPermission: request.run };
}

/** Opens the subject of `{ alertId, kind, ...subject }` and marks the alert as read. */
function openAlert(client, alertData) {
  router.navigate(getAlertPath(alertData));
  // After a failure the alert stays unread in the inbox.
  markAlertsRead(client, [alertData.alertId]).catch(() => {});
}

export function useAlertOpener() {
  const { client } = useServices();
  return (alertData) => openAlert(client, alertData);
}

/** Keeps this device registered for pushes, and opens the ones that are tapped. */
export function usePushDelivery() {
  const { client, push } = useServices();
  const { userId } = useAccount();
  const { permission } = usePushPermission();
  const isOffline = useIsOffline();
  const pathname = usePathname();

  useEffect(() => {
    // A failed registration is repeated on the next start or reconnection.
    if (permission === 'granted' && !isOffline) push.register(userId).catch(() => {});
  }, [push, userId, permission, isOffline]);

  useEffect(() => {
    const isForOpenThread = (data) => data.kind === 'message' && getAlertPath(data) === pathname;
    return push.subscribe({
      shouldShow: (data) => data.userId === userId && !isForOpenThread(data),
      onOpen: (data) => data.userId === userId && openAlert(client, data),
    });
  }, [client, push, userId, pathname]);
}
