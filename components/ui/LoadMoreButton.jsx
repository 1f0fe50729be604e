import { useIsOffline } from '../../context/connection';
import Button from './Button';

/** Loads the next page of a result from useLivePages. */
export default function LoadMoreButton({ result, label = 'Show more' }) {
  const isOffline = useIsOffline();
  if (!result.hasMore) return null;
  if (isOffline) return <Button label="More loads when you’re online" variant="link" disabled />;
  return (
    <Button label={label} variant="link" isBusy={result.isLoadingMore} onPress={result.loadMore} />
  );
}
