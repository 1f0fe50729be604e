import { router } from 'expo-router';
import AvailabilityEditor from '../../components/availability/AvailabilityEditor';
import { Button, DataBoundary, Screen } from '../../components/ui';
import { PATHS } from '../../constants/paths';
import { useAvailability } from '../../hooks/useAvailability';

export default function AvailabilityScreen() {
  const result = useAvailability();
  return (
    <Screen
      isTab
      title="Availability"
      actions={
        <Button
          label="Away & pace"
          icon="airplane"
          variant="onDarkSecondary"
          isCompact
          onPress={() => router.push(PATHS.awayAndPace)}
        />
      }
    >
      <DataBoundary result={result}>
        {(availability) => <AvailabilityEditor availability={availability} />}
      </DataBoundary>
    </Screen>
  );
}
