import { useEffect, useRef } from 'react';
import { useIsOffline } from '../context/connection';
import { useServices } from '../context/services';
import { signOutUser } from '../firebase/auth';
import { showSuccessToast } from '../utils/toasts';

/** Signs out when the profile is deleted, on any device, and stops pushes while signed out. */
export function useSessionCleanup(status) {
  const { client, push } = useServices();
  const isOffline = useIsOffline();
  const previousStatusRef = useRef(status);

  useEffect(() => {
    if (previousStatusRef.current === 'ready' && status === 'needsProfile') {
      signOutUser(client);
      showSuccessToast('Your account has been deleted');
    }
    previousStatusRef.current = status;
  }, [client, status]);

  useEffect(() => {
    if (status === 'signedOut' && !isOffline) push.unregister();
  }, [push, status, isOffline]);
}
