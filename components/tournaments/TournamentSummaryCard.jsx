import { router } from 'expo-router';
import { getTournamentPath } from '../../constants/paths';
import { tw } from '../../constants/theme';
import { describeOccupancy, describeTournamentStatus } from '../../utils/tournamentText';
import { Card, ListRow, Pill } from '../ui';
import TournamentIcon from './TournamentIcon';

export default function TournamentSummaryCard({ tournament, subtitle }) {
  return (
    <Card isFlush style={tw`py-1`}>
      <ListRow
        leading={<TournamentIcon tournament={tournament} />}
        title={tournament.name}
        subtitle={subtitle ?? describeOccupancy(tournament)}
        trailing={<Pill {...describeTournamentStatus(tournament)} />}
        onPress={() => router.push(getTournamentPath(tournament.id))}
      />
    </Card>
  );
}
