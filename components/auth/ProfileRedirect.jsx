import { Redirect } from 'expo-router';
import { PATHS } from '../../constants/paths';
import { useSession } from '../../hooks/useSession';

/** An account without a profile resumes sign-up at the gamer tag. */
export default function ProfileRedirect() {
  return useSession().status === 'needsProfile' && <Redirect href={PATHS.chooseGamerTag} />;
}
