import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { useEffect, useState } from 'react';

const OFFLINE_POLL_INTERVAL_MS = 3000;

export function useHasNetwork() {
  const [hasNetwork, setHasNetwork] = useState(true);
  useEffect(() => {
    const applyState = ({ isConnected }) => setHasNetwork(isConnected !== false);
    const readState = () => getNetworkStateAsync().then(applyState);
    const subscription = addNetworkStateListener(applyState);
    // Android can miss the event that ends a network handover.
    const timer = hasNetwork ? undefined : setInterval(readState, OFFLINE_POLL_INTERVAL_MS);
    readState();
    return () => {
      subscription.remove();
      clearInterval(timer);
    };
  }, [hasNetwork]);
  return hasNetwork;
}
