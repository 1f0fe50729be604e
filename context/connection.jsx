import { useNetworkState } from 'expo-network';
import { createContext, use, useEffect, useRef } from 'react';
import { reconnectFirestore } from '../firebase/client';
import { useObservable } from '../hooks/useObservable';
import { useAccount } from './account';
import { useServices } from './services';

const OfflineContext = createContext(false);

export function ConnectionProvider({ children }) {
  const { client } = useServices();
  const account = useAccount();
  const hasNetwork = useNetworkState().isConnected !== false;
  const isDataStale = useObservable(account?.liveStore) ?? false;
  const isOffline = !hasNetwork || isDataStale;
  const hadNetworkRef = useRef(hasNetwork);

  useEffect(() => {
    if (hasNetwork && !hadNetworkRef.current) reconnectFirestore(client);
    hadNetworkRef.current = hasNetwork;
  }, [client, hasNetwork]);

  useEffect(() => {
    if (!isOffline) account?.messageQueue.flush();
  }, [account, isOffline]);

  return <OfflineContext value={isOffline}>{children}</OfflineContext>;
}

export const useIsOffline = () => use(OfflineContext);
