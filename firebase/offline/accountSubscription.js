import { subscribeToAuthUser } from '../auth';
import { openAccount } from './account';
import { readLastAuthUser, switchStoredAccount } from './accountStorage';

// At start, Auth verifies the stored user over the network, which can take 60 seconds to time out.
const AUTH_TIMEOUT_MS = 3000;
const AUTH_STALE_KEY = 'auth';

/**
 * Calls `onChange` with each signed-in account, or with null. If Auth is slow to start, the last
 * account opens from its offline mirror; the SDKs hold its requests until Auth has answered.
 */
export function subscribeToAccount(client, onChange) {
  let account;

  function setAuthUser(authUser) {
    if (account && account.userId === authUser?.userId) return;
    account?.close();
    account = authUser && openAccount(client, authUser);
    onChange(account);
  }

  async function openLastAccount() {
    const authUser = await readLastAuthUser();
    const hasAuthAnswered = account !== undefined;
    if (!authUser || hasAuthAnswered) return;
    setAuthUser(authUser);
    account.liveStore.setStale(AUTH_STALE_KEY, true);
  }

  const timer = setTimeout(openLastAccount, AUTH_TIMEOUT_MS);
  const unsubscribe = subscribeToAuthUser(client, (authUser) => {
    clearTimeout(timer);
    setAuthUser(authUser);
    account?.liveStore.setStale(AUTH_STALE_KEY, false);
    switchStoredAccount(authUser);
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
    account?.close();
  };
}
