import union from 'lodash/union';
import { useState } from 'react';
import {
  AppText,
  EmptyState,
  ListBody,
  ListRow,
  Pill,
  Screen,
  SearchInput,
} from '../../components/ui';
import { PATHS } from '../../constants/paths';
import { tw } from '../../constants/theme';
import { useNow } from '../../hooks/useNow';
import { useAction } from '../../hooks/useRequest';
import { useProfile } from '../../hooks/useSession';
import { MINUTE_MS } from '../../league/time';
import { goBack } from '../../utils/navigation';
import {
  formatZoneName,
  formatZoneTime,
  getDeviceTimeZone,
  searchTimeZones,
} from '../../utils/timeZones';

export default function TimeZoneScreen() {
  const { timeZone } = useProfile();
  const now = useNow(MINUTE_MS);
  const [searchText, setSearchText] = useState('');
  const change = useAction('setTimeZone', { onSuccess: () => goBack(PATHS.settings) });
  const pinnedNames = searchText ? [] : [timeZone, getDeviceTimeZone() ?? timeZone];
  const zones = union(pinnedNames, searchTimeZones(searchText)).map((name) => ({ id: name }));
  const renderZone = ({ id }) => (
    <ListRow
      title={formatZoneName(id)}
      subtitle={
        change.isPending && change.input.timeZone === id ? 'Saving…' : formatZoneTime(id, now)
      }
      trailing={id === timeZone && <Pill label="Current" tone="success" />}
      onPress={() => change.run({ timeZone: id })}
    />
  );
  return (
    <Screen title="Time zone">
      <SearchInput label="Search by city" value={searchText} onChangeText={setSearchText} />
      <AppText variant="meta" style={tw`px-4 pt-2`}>
        Your painted week follows the new zone. Booked matches stay.
      </AppText>
      <ListBody
        isFlush
        result={{ data: zones }}
        renderItem={renderZone}
        emptyState={
          <EmptyState
            icon="globe"
            tone="neutral"
            title="No such zone"
            message="Try your capital or the nearest large city."
          />
        }
      />
    </Screen>
  );
}
