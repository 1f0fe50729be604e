import { router } from 'expo-router';
import upperFirst from 'lodash/upperFirst';
import { getTournamentPath } from '../../constants/paths';
import { tw } from '../../constants/theme';
import { useAttentionLists } from '../../hooks/useTournaments';
import { Card, ListRow } from '../ui';

const TOPICS_BY_LIST = {
  disputed: 'disputes',
  abuseReports: 'reported messages',
  unavailable: 'missing availability',
  loneDivisions: 'a player with no opponent',
  overdue: 'overdue matches',
  blocked: 'unbooked matches',
};

export default function AttentionLink({ tournament }) {
  const lists = useAttentionLists(tournament, 1);
  const topics = Object.keys(TOPICS_BY_LIST)
    .filter((name) => lists[name].data?.length > 0)
    .map((name) => TOPICS_BY_LIST[name]);
  if (topics.length === 0) return null;
  return (
    <Card isFlush style={tw`border-amber-200 bg-amber-50`}>
      <ListRow
        icon="alert"
        tone="warning"
        title="Needs attention"
        subtitle={upperFirst(topics.join(', '))}
        onPress={() => router.push(getTournamentPath(tournament.id, 'attention'))}
      />
    </Card>
  );
}
