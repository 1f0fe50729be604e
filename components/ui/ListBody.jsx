import { FlatList } from 'react-native';
import { tw } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import Button from './Button';
import DataBoundary from './DataBoundary';

/** A virtualized list of `result.data`, whose items have an `id`. It loads more at its end. */
export default function ListBody({ result, renderItem, emptyState, isFlush }) {
  const bottomInset = useBottomInset();
  return (
    <DataBoundary result={result}>
      {(items) => (
        <FlatList
          data={items}
          renderItem={({ item, index }) => renderItem(item, items[index - 1])}
          ListEmptyComponent={emptyState}
          ListFooterComponent={
            result.hasMore ? (
              <Button
                label="Show more"
                variant="link"
                isBusy={result.isLoadingMore}
                onPress={result.loadMore}
              />
            ) : null
          }
          onEndReached={result.loadMore}
          onEndReachedThreshold={0.1}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={tw.style(isFlush ? 'pt-2' : 'gap-3 p-4', {
            paddingBottom: bottomInset + 24,
          })}
        />
      )}
    </DataBoundary>
  );
}
