import { router } from 'expo-router';
import { PATHS } from '../../constants/paths';
import { useAccount } from '../../context/account';
import { useUnsentMessages } from '../../hooks/useChat';
import { useIsModerator } from '../../hooks/useModeration';
import { useSignOut } from '../../hooks/useSession';
import { formatCount } from '../../league/text';
import { AppText, Button, Card, ListRow, Notice, Section, SheetTrigger } from '../ui';

function SignOutPanel() {
  const unsentCount = useUnsentMessages().length;
  const signOut = useSignOut();
  return (
    <>
      <AppText>This phone stops getting your notifications and forgets your offline data.</AppText>
      {unsentCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(unsentCount, 'unsent message')} will be lost`}
        />
      )}
      <Button
        label="Sign out of this phone"
        variant="danger"
        isBusy={signOut.isPending}
        onPress={signOut.run}
      />
    </>
  );
}

export default function AccountSection() {
  const { email } = useAccount();
  const isModerator = useIsModerator();
  return (
    <Section title="Account">
      <Card isFlush>
        {isModerator && (
          <ListRow icon="shield" title="Moderation" onPress={() => router.push(PATHS.moderation)} />
        )}
        <SheetTrigger
          as={ListRow}
          icon="log-out"
          title="Sign out"
          subtitle={email}
          sheetTitle="Sign out?"
          renderPanel={() => <SignOutPanel />}
        />
        <ListRow
          icon="trash"
          tone="danger"
          title="Delete account"
          onPress={() => router.push(PATHS.deleteAccount)}
        />
      </Card>
    </Section>
  );
}
