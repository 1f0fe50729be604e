import groupBy from 'lodash/groupBy';
import { View } from 'react-native';
import { tw } from '../../constants/theme';
import { useAvailability } from '../../hooks/useAvailability';
import { usePlayer } from '../../hooks/usePlayers';
import { useProfile } from '../../hooks/useSession';
import { formatKickOff, toLocalDate } from '../../league/time';
import { formatZoneCity } from '../../utils/timeZones';
import { AppText } from '../ui';

/** An instant in each player's time zone, with a warning if the viewer plays and is away then. */
export default function LocalTimes({ fixture, instant }) {
  const profile = useProfile();
  const players = [usePlayer(fixture.homeId).data, usePlayer(fixture.awayId).data].filter(Boolean);
  const date = toLocalDate(instant, profile.timeZone);
  const isAway = useAvailability().data?.away.some(({ from, to }) => from <= date && date <= to);
  return (
    <View style={tw`gap-2 rounded-xl bg-gray-100 p-3`}>
      {Object.entries(groupBy(players, 'timeZone')).map(([timeZone, zonePlayers]) => (
        <View key={timeZone}>
          <AppText variant="strong">{formatKickOff(instant, timeZone)}</AppText>
          <AppText variant="meta">
            {zonePlayers.length > 1 ? 'Both players' : zonePlayers[0].gamerTag},{' '}
            {formatZoneCity(timeZone)} time
          </AppText>
        </View>
      ))}
      {isAway && fixture.playerIds.includes(profile.id) && (
        <AppText variant="label" color="amber-800">
          You’re away that day.
        </AppText>
      )}
    </View>
  );
}
