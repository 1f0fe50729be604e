import { router } from 'expo-router';
import { PATHS } from '../../constants/paths';
import { useAccount } from '../../context/account';
import { useIsModerator } from '../../hooks/useModeration';
import { Card, ListRow, Section } from '../ui';
import SignOutTrigger from './SignOutTrigger';

export default function AccountSection() {
  const { email } = useAccount();
  const isModerator = useIsModerator();
  return (
    <Section title="Account">
      <Card isFlush>
        {isModerator && (
          <ListRow icon="shield" title="Moderation" onPress={() => router.push(PATHS.moderation)} />
        )}
        <SignOutTrigger as={ListRow} icon="log-out" title="Sign out" subtitle={email} />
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
