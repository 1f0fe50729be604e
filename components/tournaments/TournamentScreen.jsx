import { useLocalSearchParams } from 'expo-router';
import { useProfile } from '../../hooks/useSession';
import { useTournament } from '../../hooks/useTournaments';
import { getRoleRefusal } from '../../league/roles';
import { DataBoundary, Notice, Screen, ScrollBody } from '../ui';

/** The frame of a route below a tournament. `content` receives `tournament` if the user has `requiredRole`. */
export default function TournamentScreen({ title, requiredRole, content: Content }) {
  const { id: userId } = useProfile();
  const result = useTournament(useLocalSearchParams().tournamentId);
  const refusal = result.data && getRoleRefusal(result.data, userId, requiredRole);
  return (
    <Screen title={title} subtitle={result.data?.name} colorHex={result.data?.colorHex}>
      <DataBoundary result={result} missingTitle="Tournament not found">
        {(tournament) => (
          <ScrollBody>
            {refusal ? (
              <Notice tone="neutral" message={refusal} />
            ) : (
              <Content tournament={tournament} />
            )}
          </ScrollBody>
        )}
      </DataBoundary>
    </Screen>
  );
}
