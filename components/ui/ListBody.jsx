import { FlatList } from 'react-native';
import { tw } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import DataBoundary from './DataBoundary';
import LoadMoreButton from './LoadMoreButton';

/** A virtualized list of `result.data`, whose items have an `id`. It loads more at its end. */
export default function ListBody({ result, renderItem, header, emptyState, isFlush }) {
  const bottomInset = useBottomInset();
  const items = result.data ?? [];
  return (
    <FlatList
      data={items}
      renderItem={({ item, index }) => renderItem(item, items[index - 1])}
      ListHeaderComponent={header}
      ListEmptyComponent={<DataBoundary result={result}>{() => emptyState}</DataBoundary>}
      ListFooterComponent={<LoadMoreButton result={result} />}
      onEndReached={result.loadMore}
      onEndReachedThreshold={0.1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={tw.style(isFlush ? 'pt-2' : 'gap-3 p-4', {
        paddingBottom: bottomInset + 24,
      })}
    />
  );
}
