import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { Screen, Wordmark } from '../../components/ui';
import { getJoinPath, PATHS } from '../../constants/paths';
import { useSession } from '../../hooks/useSession';
import { savePendingInvite } from '../../utils/pendingInvite';

export default function InviteScreen() {
  const { code } = useLocalSearchParams();
  const isSignedIn = useSession().status === 'ready';

  useEffect(() => {
    if (isSignedIn) router.replace(getJoinPath(code));
    else
      savePendingInvite(code).then(() =>
        router.replace({ pathname: PATHS.welcome, params: { invited: 'true' } }),
      );
  }, [code, isSignedIn]);

  return <Screen isTab title={<Wordmark />} />;
}
