import { LIMITS } from '../../league/limits';
import { Card, FormControl, Section, Stepper, TextField } from '../ui';
import ColorPicker from './ColorPicker';
import DeadlineField from './DeadlineField';
import IconPicker from './IconPicker';
import LegsField from './LegsField';

/** The fields that creating and editing share. `tournament` is absent when creating. */
export default function TournamentFields({ form, tournament }) {
  const hasStarted = tournament?.status === 'active';
  const renderStepper = (name, label, stepperProps) => (
    <FormControl
      as={Stepper}
      form={form}
      name={name}
      label={label}
      range={LIMITS[name]}
      {...stepperProps}
    />
  );
  return (
    <>
      <TextField
        form={form}
        name="name"
        label="Name"
        autoCapitalize="words"
        nextField="gameTitle"
      />
      <TextField form={form} name="gameTitle" label="Game" autoCapitalize="words" />
      <FormControl as={ColorPicker} form={form} name="colorHex" heading="Colour" />
      <FormControl
        as={IconPicker}
        form={form}
        name="iconImageId"
        heading="Icon (optional)"
        savedUrl={tournament?.iconUrl}
      />
      <Section title="Format">
        <Card>
          {renderStepper(
            'divisionCount',
            'Divisions',
            hasStarted && {
              range: { ...LIMITS.divisionCount, min: tournament.divisionCount },
              hint: 'A division that you add can’t be removed.',
            },
          )}
          {renderStepper('divisionCapacity', 'Players per division')}
          {renderStepper('promoteCount', 'Promoted and relegated')}
          {renderStepper('matchMinutes', 'Match length', {
            step: 5,
            formatValue: (minutes) => `${minutes} min`,
          })}
          <LegsField
            form={form}
            disabled={hasStarted}
            hint={hasStarted ? 'Legs can change when the season closes.' : undefined}
          />
        </Card>
      </Section>
      <DeadlineField form={form} />
    </>
  );
}
