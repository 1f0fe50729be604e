import { router } from 'expo-router';
import { View } from 'react-native';
import { getFixturePath } from '../../constants/paths';
import { tw } from '../../constants/theme';
import { useHeadToHead } from '../../hooks/usePlayers';
import { useProfile } from '../../hooks/useSession';
import { formatResult } from '../../league/fixtures/fixture';
import { getPlayerResult } from '../../league/outcomes';
import { formatDate, toLocalDate } from '../../league/time';
import FormGuide from '../standings/FormGuide';
import { Card, DataBoundary, ListRow, Section } from '../ui';
import StatRow from './StatRow';

export default function HeadToHeadSection({ player }) {
  const { id: userId, timeZone } = useProfile();
  const result = useHeadToHead(player.id);
  return (
    <Section title="Head-to-head">
      <DataBoundary result={result}>
        {([record, meetings]) => (
          <Card isFlush>
            <View style={tw`p-4`}>
              <StatRow
                valuesByLabel={{
                  'Your wins': record.won,
                  Draws: record.drawn,
                  'Your losses': record.lost,
                }}
              />
            </View>
            {meetings.map((fixture) => (
              <ListRow
                key={fixture.id}
                leading={<FormGuide form={getPlayerResult(fixture, userId).outcome} />}
                title={formatResult(fixture)}
                subtitle={formatDate(toLocalDate(fixture.calendarAt, timeZone))}
                onPress={() => router.push(getFixturePath(fixture.id))}
              />
            ))}
          </Card>
        )}
      </DataBoundary>
    </Section>
  );
}
