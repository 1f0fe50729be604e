import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useIsOffline } from '../context/connection';
import { useServices } from '../context/services';

/** A one-off read by `fetchValue(client)`. It is repeated when its screen regains focus or a connection. */
export function useFetchedData(queryKey, fetchValue, { enabled = true, ...options } = {}) {
  const { client } = useServices();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const { data, error, refetch } = useQuery({
    ...options,
    queryKey,
    queryFn: () => fetchValue(client),
    enabled: enabled && isFocused && !isOffline,
  });
  return { data, error, refetch };
}
