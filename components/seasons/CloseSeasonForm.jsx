import { getTournamentPath } from '../../constants/paths';
import { useToday } from '../../hooks/useNow';
import { useActionForm } from '../../hooks/useRequestForm';
import { closeSeasonSchema } from '../../league/schemas/tournaments';
import { addDays } from '../../league/time';
import { goBack } from '../../utils/navigation';
import DeadlineField, { DEFAULT_SEASON_DAYS } from '../tournaments/DeadlineField';
import LegsField from '../tournaments/LegsField';
import { Section } from '../ui';
import MovesPreview from './MovesPreview';
import SeasonEndFrame from './SeasonEndFrame';

export default function CloseSeasonForm({ tournament }) {
  const { id: tournamentId, seasonNumber, legs } = tournament;
  const today = useToday();
  const form = useActionForm('closeSeason', {
    schema: closeSeasonSchema,
    defaultValues: {
      tournamentId,
      seasonNumber,
      legs,
      deadline: addDays(today, DEFAULT_SEASON_DAYS),
      keepLonePlayers: false,
    },
    onSuccess: () => goBack(getTournamentPath(tournamentId)),
  });
  const renderNextSeason = (tables) => (
    <>
      <MovesPreview form={form} tournament={tournament} tables={tables} />
      <Section title="Next season">
        <LegsField form={form} />
        <DeadlineField form={form} />
      </Section>
    </>
  );
  return (
    <SeasonEndFrame
      tournament={tournament}
      form={form}
      submitLabel={`Close and start season ${seasonNumber + 1}`}
      renderDetails={renderNextSeason}
    />
  );
}
