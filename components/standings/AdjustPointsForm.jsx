import { useActionForm } from '../../hooks/useRequestForm';
import { LIMITS } from '../../league/limits';
import { adjustPointsSchema } from '../../league/schemas/tournaments';
import { formatSignedNumber } from '../../league/text';
import { FormControl, Stepper, SubmitButton, TextField } from '../ui';

export default function AdjustPointsForm({ tournamentId, userId, onClose }) {
  const form = useActionForm('adjustPoints', {
    schema: adjustPointsSchema,
    defaultValues: { tournamentId, userId, points: -1, reason: '' },
    onSuccess: onClose,
  });
  return (
    <>
      <FormControl
        as={Stepper}
        form={form}
        name="points"
        label="Points"
        range={LIMITS.adjustmentPoints}
        formatValue={formatSignedNumber}
      />
      <TextField
        form={form}
        name="reason"
        label="Reason"
        hint="Shown to everyone under the table, with your name."
      />
      <SubmitButton form={form} label="Apply to the table" />
    </>
  );
}
