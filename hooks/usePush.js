import { useQuery, useQueryClient } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { getAlertPath } from '../constants/paths';
import { useAccount } from '../context/account';
import { useIsOffline } from '../context/connection';
import { useServices } from '../context/services';
import { useIsAppActive } from './useIsAppActive';
import { useAlertOpener } from './useNotifications';
import { useRequest } from './useRequest';

const PERMISSION_QUERY_KEY = ['pushPermission'];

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

/** Keeps this device registered for pushes, and opens the ones that are tapped. */
export function usePushDelivery() {
  const { push } = useServices();
  const { userId } = useAccount();
  const { permission } = usePushPermission();
  const isOffline = useIsOffline();
  const pathname = usePathname();
  const openAlert = useAlertOpener();

  useEffect(() => {
    // A failed registration is repeated on the next start or reconnection.
    if (permission === 'granted' && !isOffline) push.register(userId).catch(() => {});
  }, [push, userId, permission, isOffline]);

  useEffect(() => {
    const isForOpenThread = (data) => data.kind === 'message' && getAlertPath(data) === pathname;
    return push.subscribe({
      shouldShow: (data) => data.userId === userId && !isForOpenThread(data),
      onOpen: (data) => data.userId === userId && openAlert(data),
    });
  }, [push, userId, pathname, openAlert]);
}
