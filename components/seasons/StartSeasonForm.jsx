import { getTournamentPath } from '../../constants/paths';
import { useActionForm } from '../../hooks/useRequestForm';
import { useStandings } from '../../hooks/useTournaments';
import { activateTournamentSchema } from '../../league/schemas/tournaments';
import { formatDate } from '../../league/time';
import { goBack } from '../../utils/navigation';
import SpreadButton from '../members/SpreadButton';
import { AppText, DataBoundary, Notice, SubmitButton } from '../ui';
import MissingAvailabilityNotice from './MissingAvailabilityNotice';
import MovesPreview from './MovesPreview';

export default function StartSeasonForm({ tournament }) {
  const standings = useStandings(tournament);
  const form = useActionForm('activateTournament', {
    schema: activateTournamentSchema,
    defaultValues: { tournamentId: tournament.id, keepLonePlayers: false },
    onSuccess: () => goBack(getTournamentPath(tournament.id)),
  });
  if (tournament.status !== 'draft')
    return (
      <Notice
        tone="success"
        title="The season has started"
        message={form.isPending ? 'Drawing the fixtures…' : null}
      />
    );
  return (
    <DataBoundary result={standings}>
      {(tables) => (
        <>
          <AppText>
            Fixtures are drawn now and book themselves until {formatDate(tournament.deadline)}.
            Players can still join later.
          </AppText>
          <MissingAvailabilityNotice tournament={tournament} />
          <MovesPreview form={form} tournament={tournament} tables={tables} />
          <SpreadButton tournament={tournament} />
          <SubmitButton form={form} label="Draw fixtures and start" />
        </>
      )}
    </DataBoundary>
  );
}
