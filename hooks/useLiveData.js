import { useState } from 'react';
import { useAccount } from '../context/account';
import { useObservable } from './useObservable';

/**
 * Live, mirrored data for a spec from firebase/queries, or for none while `spec` is falsy.
 * `data` is undefined until loaded, and null for a missing document.
 */
export function useLiveData(spec) {
  const account = useAccount();
  const query = spec ? account.liveStore.getQuery(spec) : null;
  const state = useObservable(query);
  return { data: state?.data, error: state?.error, refetch: query?.connect };
}

/** A live list. `loadMore` doubles its limit, so total reads stay within twice the rows shown. */
export function useLivePages(spec, pageSize) {
  const specKey = JSON.stringify(spec);
  const [storedPaging, setPaging] = useState(null);
  const { limit, previousData } =
    storedPaging?.specKey === specKey ? storedPaging : { limit: pageSize };
  const result = useLiveData(spec && { ...spec, limit, pageSize });
  const isLoadingMore = result.data === undefined && previousData !== undefined;
  const hasMore = isLoadingMore || result.data?.length >= limit;

  const loadMore = () => {
    if (hasMore && !isLoadingMore)
      setPaging({ specKey, limit: limit * 2, previousData: result.data });
  };
  return { ...result, data: result.data ?? previousData, hasMore, isLoadingMore, loadMore };
}

/** One result that has data, as an array, once all of `results` do. */
export function combineResults(...results) {
  const pending = results.filter((result) => result.data === undefined);
  return {
    data: pending.length === 0 ? results.map((result) => result.data) : undefined,
    error: pending.find((result) => result.error)?.error,
    refetch: () => pending.forEach((result) => result.refetch?.()),
  };
}

export function mapResult(result, mapData) {
  return { ...result, data: result.data === undefined ? undefined : mapData(result.data) };
}
