import { View } from 'react-native';
import { tw } from '../../constants/theme';
import { useActionForm } from '../../hooks/useRequestForm';
import { LIMITS } from '../../league/limits';
import { adjustPointsSchema } from '../../league/schemas/tournaments';
import { formatSignedNumber } from '../../league/text';
import { ActionButton, AppText, FormControl, Stepper, SubmitButton, TextField } from '../ui';

export default function AdjustPointsForm({ table, userId, onClose }) {
  const { tournamentId, divisionId } = table;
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
        hint="Shown to everyone under the table."
      />
      <SubmitButton form={form} label="Apply to the table" />
      {table.adjustments
        .filter((adjustment) => adjustment.userId === userId)
        .map(({ id, points, reason }) => (
          <View key={id} style={tw`flex-row items-center gap-3`}>
            <AppText style={tw`flex-1`}>
              {formatSignedNumber(points)}: {reason}
            </AppText>
            <ActionButton
              label="Undo"
              variant="secondary"
              isCompact
              action="removeAdjustment"
              input={{ tournamentId, divisionId, adjustmentId: id }}
              onSuccess={onClose}
            />
          </View>
        ))}
    </>
  );
}
