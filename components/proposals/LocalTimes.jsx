import { View } from 'react-native';
import { tw } from '../../constants/theme';
import { usePlayer } from '../../hooks/usePlayers';
import { formatKickOff } from '../../league/time';
import { formatZoneCity } from '../../utils/timeZones';
import { AppText } from '../ui';

function LocalTime({ userId, instant }) {
  const player = usePlayer(userId).data;
  if (!player) return null;
  return (
    <View>
      <AppText variant="strong">{formatKickOff(instant, player.timeZone)}</AppText>
      <AppText variant="meta">
        {player.gamerTag}, {formatZoneCity(player.timeZone)} time
      </AppText>
    </View>
  );
}

/** An instant in each player's time zone. */
export default function LocalTimes({ fixture, instant }) {
  return (
    <View style={tw`gap-2 rounded-xl bg-gray-100 p-3`}>
      {fixture.playerIds.map((userId) => (
        <LocalTime key={userId} userId={userId} instant={instant} />
      ))}
    </View>
  );
}
