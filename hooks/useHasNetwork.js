import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { useEffect, useReducer } from 'react';

const OFFLINE_POLL_INTERVAL_MS = 3000;

export function useHasNetwork() {
  const [hasNetwork, setNetworkState] = useReducer(
    (_, { isConnected }) => isConnected !== false,
    true,
  );

  // Subscribes only once: on iOS, removing the last listener cancels the native monitor for good.
  useEffect(() => {
    const subscription = addNetworkStateListener(setNetworkState);
    getNetworkStateAsync().then(setNetworkState);
    return () => subscription.remove();
  }, []);

  // Android can miss the event that ends a network handover.
  useEffect(() => {
    if (hasNetwork) return undefined;
    const timer = setInterval(
      () => getNetworkStateAsync().then(setNetworkState),
      OFFLINE_POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [hasNetwork]);

  return hasNetwork;
}
