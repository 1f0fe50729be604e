import { router } from 'expo-router';
import { useEffect } from 'react';
import { getJoinPath } from '../constants/paths';
import { clearPendingInvite, readPendingInvite } from '../utils/pendingInvite';

/** Opens the invite that was followed before signing in, if there is one. */
export function usePendingInvite() {
  useEffect(() => {
    readPendingInvite().then((code) => {
      if (!code) return;
      router.push(getJoinPath(code));
      clearPendingInvite();
    });
  }, []);
}
