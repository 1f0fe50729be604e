import AwaySection from '../components/availability/AwaySection';
import PaceForm from '../components/availability/PaceForm';
import { DataBoundary, Screen, ScrollBody } from '../components/ui';
import { useAvailability } from '../hooks/useAvailability';

export default function AwayAndPaceScreen() {
  const result = useAvailability();
  return (
    <Screen title="Away & pace" subtitle="Applies to all your leagues">
      <DataBoundary result={result}>
        {(availability) => (
          <ScrollBody>
            <AwaySection availability={availability} />
            <PaceForm availability={availability} />
          </ScrollBody>
        )}
      </DataBoundary>
    </Screen>
  );
}
