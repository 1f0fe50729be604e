import { getTournamentPath } from '../../constants/paths';
import { useActionForm } from '../../hooks/useRequestForm';
import { tournamentIdSchema } from '../../league/schemas/tournaments';
import { goBack } from '../../utils/navigation';
import { AppText } from '../ui';
import SeasonEndFrame from './SeasonEndFrame';

const renderExplanation = () => (
  <AppText>
    No further season starts and nobody can join. Tables, results and the chat are kept.
  </AppText>
);

export default function EndTournamentForm({ tournament }) {
  const form = useActionForm('endTournament', {
    schema: tournamentIdSchema,
    defaultValues: { tournamentId: tournament.id },
    onSuccess: () => goBack(getTournamentPath(tournament.id)),
  });
  return (
    <SeasonEndFrame
      tournament={tournament}
      form={form}
      submitLabel="End it for everyone"
      renderDetails={renderExplanation}
    />
  );
}
