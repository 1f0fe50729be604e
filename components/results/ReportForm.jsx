import { getFixturePath } from '../../constants/paths';
import { useActionForm } from '../../hooks/useRequestForm';
import { LIMITS } from '../../league/limits';
import { reportResultSchema } from '../../league/schemas/fixtures';
import { goBack } from '../../utils/navigation';
import { Card, DiscardGuard, FormControl, SubmitButton } from '../ui';
import ScoreFields from './ScoreFields';
import ScreenshotPicker from './ScreenshotPicker';

export default function ReportForm({ context: { fixture } }) {
  const form = useActionForm('reportResult', {
    schema: reportResultSchema,
    defaultValues: { fixtureId: fixture.id, homeGoals: '', awayGoals: '', imageIds: [] },
    onSuccess: () => goBack(getFixturePath(fixture.id)),
  });
  return (
    <>
      <Card>
        <ScoreFields form={form} fixture={fixture} label="Final score" />
      </Card>
      <FormControl
        as={ScreenshotPicker}
        form={form}
        name="imageIds"
        heading="Screenshots"
        hint={`1 to ${LIMITS.screenshotsPerReport} pictures that show the final score.`}
      />
      <SubmitButton form={form} label="Send report" />
      <DiscardGuard form={form} />
    </>
  );
}
