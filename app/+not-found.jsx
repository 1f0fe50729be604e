import { router } from 'expo-router';
import { Button, EmptyState, Screen } from '../components/ui';
import { PATHS } from '../constants/paths';

export default function NotFoundScreen() {
  return (
    <Screen title="Not found">
      <EmptyState
        icon="compass"
        title="This link leads nowhere"
        message="It may be incomplete or out of date."
      >
        <Button label="Go to Home" onPress={() => router.replace(PATHS.home)} />
      </EmptyState>
    </Screen>
  );
}
