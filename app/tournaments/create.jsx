import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { DEFAULT_SEASON_DAYS } from '../../components/tournaments/DeadlineField';
import TournamentFields from '../../components/tournaments/TournamentFields';
import { DiscardGuard, Screen, ScrollBody, SubmitButton } from '../../components/ui';
import { getTournamentPath } from '../../constants/paths';
import { useToday } from '../../hooks/useNow';
import { useActionForm } from '../../hooks/useRequestForm';
import { PALETTE } from '../../league/palette';
import { createTournamentSchema } from '../../league/schemas/tournaments';
import { addDays } from '../../league/time';

const DEFAULT_SETTINGS = {
  name: '',
  gameTitle: '',
  colorHex: PALETTE[0].colorHex,
  iconImageId: null,
  divisionCount: 1,
  divisionCapacity: 8,
  legs: 1,
  promoteCount: 1,
  matchMinutes: 30,
};

export default function NewTournamentScreen() {
  const today = useToday();
  const form = useActionForm('createTournament', {
    schema: createTournamentSchema,
    defaultValues: { ...DEFAULT_SETTINGS, deadline: addDays(today, DEFAULT_SEASON_DAYS) },
    onSuccess: ({ tournamentId }) => router.replace(getTournamentPath(tournamentId)),
  });
  const colorHex = useWatch({ control: form.control, name: 'colorHex' });
  return (
    <Screen title="New tournament" colorHex={colorHex}>
      <ScrollBody>
        <TournamentFields form={form} />
        <SubmitButton form={form} label="Create tournament" />
      </ScrollBody>
      <DiscardGuard form={form} />
    </Screen>
  );
}
