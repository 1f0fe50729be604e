import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import range from 'lodash/range';
import { useState } from 'react';
import { getTournamentPath } from '../../constants/paths';
import { useActionCaller } from '../../hooks/useRequest';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useStandings } from '../../hooks/useTournaments';
import { LIMITS } from '../../league/limits';
import { updateTournamentSchema } from '../../league/schemas/tournaments';
import { goBack } from '../../utils/navigation';
import { DataBoundary, DiscardGuard, SubmitButton, TextField } from '../ui';
import DivisionFields from './DivisionFields';
import TournamentFields from './TournamentFields';

function LoadedSettingsForm({ tournament, tables }) {
  const callServer = useActionCaller();
  const tournamentId = tournament.id;
  const [initialValues] = useState({
    ...pick(tournament, Object.keys(updateTournamentSchema.shape)),
    tournamentId,
    divisionNames: range(LIMITS.divisionCount.max).map(
      (index) => tables[index]?.divisionName ?? `Division ${index + 1}`,
    ),
  });
  // Only edited fields are sent, so that another admin's concurrent edit survives.
  const pickEdited = (values) =>
    pickBy(values, (value, name) => !isEqual(value, initialValues[name]));
  const form = useRequestForm({
    schema: updateTournamentSchema,
    defaultValues: initialValues,
    sendRequest: (values) =>
      callServer('updateTournament', { ...pickEdited(values), tournamentId }),
    onSuccess: () => goBack(getTournamentPath(tournamentId)),
  });
  return (
    <>
      <TournamentFields form={form} tournament={tournament} />
      <TextField
        form={form}
        name="houseRules"
        label="House rules"
        hint="Shown to everyone under the table."
        multiline
      />
      <DivisionFields form={form} tournament={tournament} tables={tables} />
      <SubmitButton form={form} label="Save changes" />
      <DiscardGuard form={form} />
    </>
  );
}

export default function SettingsForm({ tournament }) {
  const standings = useStandings(tournament);
  return (
    <DataBoundary result={standings}>
      {(tables) => <LoadedSettingsForm tournament={tournament} tables={tables} />}
    </DataBoundary>
  );
}
