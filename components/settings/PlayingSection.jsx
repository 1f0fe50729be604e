import { router } from 'expo-router';
import { PATHS } from '../../constants/paths';
import { updateProfile } from '../../firebase/writes/players';
import { useAccountWrite } from '../../hooks/useRequest';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useProfile } from '../../hooks/useSession';
import { streamUrlSchema } from '../../league/schemas/accounts';
import { formatZoneName } from '../../utils/timeZones';
import { Card, ListRow, Section, SheetTrigger, SubmitButton, TextField } from '../ui';

function StreamUrlForm({ streamUrl, onClose }) {
  const form = useRequestForm({
    schema: streamUrlSchema,
    defaultValues: { streamUrl: streamUrl ?? '' },
    sendRequest: useAccountWrite(updateProfile),
    onSuccess: onClose,
  });
  return (
    <>
      <TextField
        form={form}
        name="streamUrl"
        label="Link"
        hint="Spectators get a Watch button on your matches. Leave it empty for none."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Save link" />
    </>
  );
}

export default function PlayingSection() {
  const { timeZone, streamUrl } = useProfile();
  return (
    <Section title="Playing">
      <Card isFlush>
        <ListRow
          icon="globe"
          title="Time zone"
          subtitle={formatZoneName(timeZone)}
          onPress={() => router.push(PATHS.timeZone)}
        />
        <SheetTrigger
          as={ListRow}
          icon="videocam"
          title="Stream link"
          subtitle={streamUrl ?? 'None'}
          sheetTitle="Your stream"
          renderPanel={(close) => <StreamUrlForm streamUrl={streamUrl} onClose={close} />}
        />
        <ListRow
          icon="ban"
          title="Blocked players"
          onPress={() => router.push(PATHS.blockedPlayers)}
        />
      </Card>
    </Section>
  );
}
