import { useLocalSearchParams } from 'expo-router';
import { useFollowPages, usePlayer } from '../../hooks/usePlayers';
import { EmptyState, ListBody, Screen } from '../ui';
import PlayerRow from './PlayerRow';

export default function FollowListScreen({ direction, title, emptyTitle, emptyMessage }) {
  const { userId } = useLocalSearchParams();
  const player = usePlayer(userId).data;
  const players = useFollowPages(userId, direction);
  return (
    <Screen title={title} subtitle={player?.gamerTag}>
      <ListBody
        isFlush
        result={players}
        renderItem={({ id }) => <PlayerRow userId={id} />}
        emptyState={<EmptyState icon="people" title={emptyTitle} message={emptyMessage} />}
      />
    </Screen>
  );
}
