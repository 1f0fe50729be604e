import { ActivityIndicator } from 'react-native';
import { tw } from '../../constants/theme';
import { useIsOffline } from '../../context/connection';
import Button from './Button';
import EmptyState from './EmptyState';

/** Renders `children(result.data)`, or the loading, offline, failed or missing state. */
export default function DataBoundary({ result, missingTitle = 'Not found', children }) {
  const isOffline = useIsOffline();
  const { data, error, refetch } = result;

  if (data === null || error?.code === 'permission-denied') {
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title={missingTitle}
        message="It may have been deleted, or it isn’t shared with you."
      />
    );
  }
  if (data !== undefined) return children(data);
  if (error) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="warning"
        title="This didn’t load"
        message="Check your connection and try again."
      >
        <Button label="Retry" variant="secondary" onPress={refetch} />
      </EmptyState>
    );
  }
  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="neutral"
        title="Not saved on this phone"
        message="This will load as soon as you’re back online."
      />
    );
  }
  return (
    <ActivityIndicator
      accessibilityLabel="Loading"
      size="large"
      color={tw.color('green-700')}
      style={tw`py-10`}
    />
  );
}
