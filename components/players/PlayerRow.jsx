import { router } from 'expo-router';
import { getPlayerPath } from '../../constants/paths';
import { usePlayerSummary } from '../../hooks/usePlayers';
import { Avatar, ListRow } from '../ui';

export default function PlayerRow({ userId, accessory }) {
  const player = usePlayerSummary(userId);
  return (
    <ListRow
      leading={<Avatar player={player} size={44} />}
      title={player.gamerTag || 'Loading…'}
      subtitle={player.platform}
      accessory={accessory}
      onPress={() => router.push(getPlayerPath(userId))}
    />
  );
}
