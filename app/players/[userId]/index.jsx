import { useLocalSearchParams } from 'expo-router';
import ProfileContent from '../../../components/players/ProfileContent';
import SafetyMenuButton from '../../../components/players/SafetyMenuButton';
import { DataBoundary, Screen } from '../../../components/ui';
import { usePlayer } from '../../../hooks/usePlayers';
import { useProfile } from '../../../hooks/useSession';
import { DELETED_GAMER_TAG } from '../../../league/gamerTags';

export default function PlayerScreen() {
  const { userId } = useLocalSearchParams();
  const result = usePlayer(userId);
  const isOwn = useProfile().id === userId;
  return (
    <Screen
      title="Player"
      actions={result.data && !isOwn && <SafetyMenuButton player={result.data} />}
    >
      <DataBoundary result={result} missingTitle={DELETED_GAMER_TAG}>
        {(player) => <ProfileContent player={player} />}
      </DataBoundary>
    </Screen>
  );
}
