import PasswordField from '../../components/auth/PasswordField';
import { Card, ListRow, Screen, ScrollBody, SubmitButton } from '../../components/ui';
import { useAccountDeletionForm } from '../../hooks/useAuthForms';

export default function DeleteAccountScreen() {
  const form = useAccountDeletionForm();
  return (
    <Screen title="Delete account" subtitle="This can’t be undone">
      <ScrollBody>
        <Card isFlush>
          <ListRow
            icon="trash"
            tone="warning"
            title="Removed"
            subtitle="Your profile, gamer tag, follows and availability. Your unplayed matches are void."
          />
          <ListRow
            icon="archive"
            tone="neutral"
            title="Kept"
            subtitle="Your results, screenshots and sent messages, under “Deleted player”."
          />
          <ListRow
            icon="key"
            tone="neutral"
            title="Handed over"
            subtitle="A tournament you own goes to its longest-serving admin or member."
          />
        </Card>
        <PasswordField
          form={form}
          hint="Enter your password to confirm that it’s you."
          enterKeyHint="done"
          onSubmitEditing={undefined}
        />
        <SubmitButton form={form} label="Delete my account" variant="danger" />
      </ScrollBody>
    </Screen>
  );
}
