import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState } from 'react';
import { subscribeToAccount } from '../firebase/offline/accountSubscription';
import { useServices } from './services';

const AccountContext = createContext(undefined);

// networkMode "always" makes an offline request fail; by default it would wait for a connection.
const QUERY_DEFAULTS = {
  queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
  mutations: { networkMode: 'always' },
};

export function AccountProvider({ children }) {
  const { client } = useServices();
  const [account, setAccount] = useState(undefined);
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: QUERY_DEFAULTS }));

  useEffect(
    () =>
      subscribeToAccount(client, (nextAccount) => {
        queryClient.clear();
        setAccount(nextAccount);
      }),
    [client, queryClient],
  );

  return (
    <QueryClientProvider client={queryClient}>
      <AccountContext value={account}>{children}</AccountContext>
    </QueryClientProvider>
  );
}

/** Undefined until the stored sign-in is restored, and null when signed out. */
export const useAccount = () => use(AccountContext);
