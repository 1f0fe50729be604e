import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { tw } from '../../constants/theme';
import { AppText, Field, Input, Notice } from '../ui';

/** Text that isn't a whole number stays text, so that the schema reports it. */
function parseGoals(text) {
  const digits = text.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) : text;
}

function GoalsInput({ gamerTag, controller: { field, fieldState } }) {
  return (
    <View style={tw`flex-1 items-center gap-2`}>
      <AppText variant="strong" style={tw`max-w-full text-center`}>
        {gamerTag}
      </AppText>
      <Input
        aria-label={`Goals for ${gamerTag}`}
        inputMode="numeric"
        maxLength={3}
        selectTextOnFocus
        value={String(field.value)}
        onChangeText={(text) => field.onChange(parseGoals(text))}
        isInvalid={fieldState.invalid}
        style={tw`min-h-16 w-22 border-2 py-1 text-center font-display text-[30px]`}
      />
    </View>
  );
}

function describeOutcome(fixture, homeGoals, awayGoals) {
  if (homeGoals === awayGoals) return 'A draw: 1 point each';
  return `${homeGoals > awayGoals ? fixture.homeGamerTag : fixture.awayGamerTag} wins: 3 points`;
}

export default function ScoreFields({ form, fixture, label }) {
  const home = useController({ control: form.control, name: 'homeGoals' });
  const away = useController({ control: form.control, name: 'awayGoals' });
  const error = home.fieldState.error ?? away.fieldState.error;
  const isComplete = Number.isInteger(home.field.value) && Number.isInteger(away.field.value);
  return (
    <Field label={label} error={error}>
      <View style={tw`mb-1 flex-row items-end gap-3`}>
        <GoalsInput gamerTag={fixture.homeGamerTag} controller={home} />
        <GoalsInput gamerTag={fixture.awayGamerTag} controller={away} />
      </View>
      {isComplete && !error && (
        <Notice
          tone="success"
          icon="trophy"
          title={describeOutcome(fixture, home.field.value, away.field.value)}
        />
      )}
    </Field>
  );
}
