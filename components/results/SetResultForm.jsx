import { useActionForm } from '../../hooks/useRequestForm';
import { WALKOVER_SCORE_TEXT } from '../../league/outcomes';
import { setResultSchema } from '../../league/schemas/fixtures';
import { AppText, FormControl, SubmitButton, Toggle } from '../ui';
import ScoreFields from './ScoreFields';

export default function SetResultForm({ fixture, onClose }) {
  const form = useActionForm('setResult', {
    schema: setResultSchema,
    defaultValues: {
      fixtureId: fixture.id,
      homeGoals: fixture.homeGoals ?? '',
      awayGoals: fixture.awayGoals ?? '',
      isWalkover: fixture.isWalkover,
    },
    onSuccess: onClose,
  });
  return (
    <>
      <ScoreFields form={form} fixture={fixture} />
      <FormControl
        as={Toggle}
        form={form}
        name="isWalkover"
        label="Walkover"
        description={`${WALKOVER_SCORE_TEXT}, left out of personal goal statistics.`}
      />
      <AppText variant="meta">
        The table changes at once. Both players are told, and the history names you.
      </AppText>
      <SubmitButton form={form} label="Save result" />
    </>
  );
}
