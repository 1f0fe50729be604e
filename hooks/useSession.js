import { useAccount } from '../context/account';
import { useServices } from '../context/services';
import { signOutUser } from '../firebase/auth';
import { selectPlayer } from '../firebase/queries/players';
import { useLiveData } from './useLiveData';
import { useRequest } from './useRequest';

function getStatus(account, profile) {
  if (account === undefined) return 'restoring';
  if (account === null) return 'signedOut';
  if (profile === undefined) return 'loadingProfile';
  return profile ? 'ready' : 'needsProfile';
}

export function useSession() {
  const account = useAccount();
  const profileResult = useLiveData(account && selectPlayer(account.userId));
  return { status: getStatus(account, profileResult.data), profileResult };
}

/** The signed-in user's profile. Screens behind the sign-in guard always have one. */
export const useProfile = () => useSession().profileResult.data;

export function useSignOut() {
  const { client, push } = useServices();
  return useRequest(async () => {
    await push.unregister();
    await signOutUser(client);
  });
}
