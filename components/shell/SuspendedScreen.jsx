import { router } from 'expo-router';
import { PATHS } from '../../constants/paths';
import LegalLinks from '../legal/LegalLinks';
import SignOutTrigger from '../settings/SignOutTrigger';
import { Button, EmptyState, Screen, ScrollBody, Wordmark } from '../ui';

export default function SuspendedScreen() {
  return (
    <Screen isTab title={<Wordmark />}>
      <ScrollBody>
        <EmptyState
          icon="ban"
          tone="danger"
          title="This account is suspended"
          message="You can’t play or post. If you think it’s a mistake, contact support."
        >
          <SignOutTrigger label="Sign out" variant="secondary" />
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
