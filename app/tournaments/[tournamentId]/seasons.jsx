import { useLocalSearchParams } from 'expo-router';
import SeasonArchive from '../../../components/seasons/SeasonArchive';
import { DataBoundary, Screen } from '../../../components/ui';
import { useTournament } from '../../../hooks/useTournaments';

export default function PastSeasonsScreen() {
  const result = useTournament(useLocalSearchParams().tournamentId);
  return (
    <Screen title="Past seasons" subtitle={result.data?.name} colorHex={result.data?.colorHex}>
      <DataBoundary result={result} missingTitle="Tournament not found">
        {(tournament) => <SeasonArchive tournament={tournament} />}
      </DataBoundary>
    </Screen>
  );
}
