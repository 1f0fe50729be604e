import { router } from 'expo-router';
import { PATHS } from '../../constants/paths';
import { useSignOut } from '../../hooks/useSession';
import LegalLinks from '../legal/LegalLinks';
import { Button, EmptyState, Screen, ScrollBody, Wordmark } from '../ui';

export default function SuspendedScreen() {
  const signOut = useSignOut();
  return (
    <Screen isTab title={<Wordmark />}>
      <ScrollBody>
        <EmptyState
          icon="ban"
          tone="danger"
          title="This account is suspended"
          message="You can’t play or post. If you think it’s a mistake, contact support."
        >
          <Button
            label="Sign out"
            variant="secondary"
            isBusy={signOut.isPending}
            onPress={signOut.run}
          />
          <Button
            label="Delete account"
            variant="softDanger"
            onPress={() => router.push(PATHS.deleteAccount)}
          />
        </EmptyState>
        <LegalLinks />
      </ScrollBody>
    </Screen>
  );
}
