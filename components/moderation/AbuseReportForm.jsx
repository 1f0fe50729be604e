import { useActionForm } from '../../hooks/useRequestForm';
import { showSuccessToast } from '../../utils/toasts';
import { SubmitButton, TextField } from '../ui';

export default function AbuseReportForm({ action, schema, input, onClose }) {
  const form = useActionForm(action, {
    schema,
    defaultValues: { ...input, reason: '' },
    onSuccess() {
      onClose();
      showSuccessToast('Thanks. Your report will be reviewed.');
    },
  });
  return (
    <>
      <TextField
        form={form}
        name="reason"
        label="What’s wrong?"
        hint="A tournament admin or a Matchnight moderator reviews it. The player isn’t told who reported."
        multiline
      />
      <SubmitButton form={form} label="Send report" variant="danger" />
    </>
  );
}
