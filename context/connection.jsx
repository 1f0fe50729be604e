import { createContext, use, useEffect, useRef } from 'react';
import { reconnectFirestore } from '../firebase/client';
import { useHasNetwork } from '../hooks/useHasNetwork';
import { useIsAppActive } from '../hooks/useIsAppActive';
import { useObservable } from '../hooks/useObservable';
import { useAccount } from './account';
import { useServices } from './services';

const OfflineContext = createContext(false);

export function ConnectionProvider({ children }) {
  const { client } = useServices();
  const account = useAccount();
  const hasNetwork = useHasNetwork();
  const isAppActive = useIsAppActive();
  const isDataStale = useObservable(account?.liveStore) ?? false;
  const isOffline = !hasNetwork || isDataStale;
  const hadNetworkRef = useRef(hasNetwork);

  useEffect(() => {
    const needsReconnect = !hadNetworkRef.current || account?.liveStore.getState();
    if (hasNetwork && isAppActive && needsReconnect) reconnectFirestore(client);
    hadNetworkRef.current = hasNetwork;
  }, [client, account, hasNetwork, isAppActive]);

  useEffect(() => {
    if (!isOffline) account?.messageQueue.flush();
  }, [account, isOffline]);

  return <OfflineContext value={isOffline}>{children}</OfflineContext>;
}

export const useIsOffline = () => use(OfflineContext);
