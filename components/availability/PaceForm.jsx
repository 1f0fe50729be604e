import { saveAvailability } from '../../firebase/writes/players';
import { useAccountWrite } from '../../hooks/useRequest';
import { useRequestForm } from '../../hooks/useRequestForm';
import { LIMITS } from '../../league/limits';
import { paceSchema } from '../../league/scheduling/availability';
import { showSuccessToast } from '../../utils/toasts';
import { Card, DiscardGuard, FormControl, Section, Stepper, SubmitButton } from '../ui';

/** Shows null, which means no limit, as the step below 1. */
function WeeklyLimitStepper({ value, onChange }) {
  return (
    <Stepper
      label="Most matches a week"
      range={{ ...LIMITS.maxPerWeek, min: 0 }}
      value={value ?? 0}
      formatValue={(count) => count || 'Any'}
      onChange={(count) => onChange(count || null)}
    />
  );
}

export default function PaceForm({ availability }) {
  const writeAvailability = useAccountWrite(saveAvailability);
  const form = useRequestForm({
    schema: paceSchema,
    defaultValues: { maxPerWeek: availability.maxPerWeek, breakMinutes: availability.breakMinutes },
    sendRequest: (pace) => writeAvailability({ ...availability, ...pace }),
    onSuccess: () => showSuccessToast('Pace saved'),
  });
  return (
    <Section title="Pace">
      <Card>
        <FormControl
          as={WeeklyLimitStepper}
          form={form}
          name="maxPerWeek"
          hint="Monday to Sunday. You never get more than two a day."
        />
        <FormControl
          as={Stepper}
          form={form}
          name="breakMinutes"
          label="Break between matches"
          range={LIMITS.breakMinutes}
          step={15}
          formatValue={(minutes) => (minutes ? `${minutes} min` : 'None')}
        />
        <SubmitButton form={form} label="Save pace" />
      </Card>
      <DiscardGuard form={form} />
    </Section>
  );
}
