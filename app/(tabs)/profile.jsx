import { router } from 'expo-router';
import ProfileContent from '../../components/players/ProfileContent';
import { IconButton, Screen } from '../../components/ui';
import { PATHS } from '../../constants/paths';
import { useProfile } from '../../hooks/useSession';

export default function OwnProfileScreen() {
  const profile = useProfile();
  const actions = (
    <>
      <IconButton
        icon="search"
        label="Find a player"
        variant="onDark"
        onPress={() => router.push(PATHS.findPlayer)}
      />
      <IconButton
        icon="settings-outline"
        label="Settings"
        variant="onDark"
        onPress={() => router.push(PATHS.settings)}
      />
    </>
  );
  return (
    <Screen isTab title="Profile" actions={actions}>
      <ProfileContent player={profile} />
    </Screen>
  );
}
