import { getFixturePath } from '../../constants/paths';
import { useActionForm } from '../../hooks/useRequestForm';
import { formatResult } from '../../league/fixtures/fixture';
import { disputeResultSchema } from '../../league/schemas/fixtures';
import { goBack } from '../../utils/navigation';
import { DiscardGuard, FormControl, Notice, SubmitButton, TextField } from '../ui';
import ScreenshotPicker from './ScreenshotPicker';

export default function DisputeForm({ context: { fixture } }) {
  const form = useActionForm('disputeResult', {
    schema: disputeResultSchema,
    defaultValues: { fixtureId: fixture.id, reason: '', imageIds: [] },
    onSuccess: () => goBack(getFixturePath(fixture.id)),
  });
  return (
    <>
      {fixture.homeGoals !== null && (
        <Notice
          title={formatResult(fixture)}
          message="The result stays out of the table until an admin decides."
        />
      )}
      <TextField form={form} name="reason" label="What’s wrong?" multiline />
      <FormControl
        as={ScreenshotPicker}
        form={form}
        name="imageIds"
        heading="Screenshots (optional)"
      />
      <SubmitButton form={form} label="Send dispute" variant="danger" />
      <DiscardGuard form={form} />
    </>
  );
}
