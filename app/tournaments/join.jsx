import { router, useLocalSearchParams } from 'expo-router';
import { AppText, Button, Screen, ScrollBody, SubmitButton, TextField } from '../../components/ui';
import { getTournamentPath } from '../../constants/paths';
import { tw } from '../../constants/theme';
import { useActionForm } from '../../hooks/useRequestForm';
import { JOIN_CODE_LENGTH } from '../../league/joinCodes';
import { joinTournamentSchema } from '../../league/schemas/tournaments';

export default function JoinScreen() {
  const { code = '' } = useLocalSearchParams();
  const form = useActionForm('joinTournament', {
    schema: joinTournamentSchema,
    defaultValues: { code },
    onSuccess: ({ tournamentId }) => router.replace(getTournamentPath(tournamentId)),
  });
  return (
    <Screen title="Join with code">
      <ScrollBody>
        <AppText>
          {code
            ? 'Your invite’s code is filled in.'
            : `Ask the organiser for the ${JOIN_CODE_LENGTH}-character code, or paste their invite link.`}
        </AppText>
        <TextField
          form={form}
          name="code"
          label="Join code"
          autoFocus={!code}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={form.submit}
          style={tw`text-center font-display text-[28px] tracking-[4px]`}
        />
        {form.error?.tournamentId && (
          <Button
            label="Open the tournament"
            variant="secondary"
            onPress={() => router.replace(getTournamentPath(form.error.tournamentId))}
          />
        )}
        <SubmitButton form={form} label="Join tournament" />
      </ScrollBody>
    </Screen>
  );
}
