import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { selectRecentMeetings, selectRecentResults } from '../firebase/queries/fixtures';
import * as queries from '../firebase/queries/players';
import { fetchCount, fetchData } from '../firebase/reads';
import { DELETED_GAMER_TAG } from '../league/gamerTags';
import { EMPTY_RECORD } from '../league/outcomes';
import { toSearchKey } from '../league/text';
import { useFetchedData } from './useFetchedData';
import { combineResults, mapResult, useLiveData, useLivePages } from './useLiveData';
import { useProfile } from './useSession';

const SEARCH_DEBOUNCE_MS = 250;
const FORM_CHART_LENGTH = 10;
const RECENT_MEETING_COUNT = 5;

export const usePlayer = (userId) => useLiveData(userId && queries.selectPlayer(userId));

/** A displayable player: the tag is empty while loading, and "Deleted player" for a deleted account. */
export function usePlayerSummary(userId) {
  const { data } = usePlayer(userId);
  return (
    data ?? {
      id: userId,
      gamerTag: data === null ? DELETED_GAMER_TAG : '',
      isDeleted: data === null,
    }
  );
}

export function usePlayerRecord(userId) {
  const record = mapResult(
    useLiveData(queries.selectPlayerStats(userId)),
    (stats) => stats ?? EMPTY_RECORD,
  );
  return combineResults(
    record,
    useLiveData({ ...selectRecentResults(userId), limit: FORM_CHART_LENGTH }),
  );
}

export function useHeadToHead(otherId) {
  const { id: userId } = useProfile();
  const record = mapResult(
    useLiveData(queries.selectHeadToHead(userId, otherId)),
    (records) => records?.[userId] ?? EMPTY_RECORD,
  );
  return combineResults(
    record,
    useLiveData({ ...selectRecentMeetings(userId, otherId), limit: RECENT_MEETING_COUNT }),
  );
}

/** Undefined while loading. */
export function useIsFollowing(followeeId) {
  return mapResult(useLiveData(queries.selectFollow(useProfile().id, followeeId)), Boolean).data;
}

export function useFollowCounts(userId) {
  const isFollowing = useIsFollowing(userId);
  const fetchCounts = async (client) => {
    const [followers, following] = await Promise.all([
      fetchCount(client, queries.selectFollowers(userId)),
      fetchCount(client, queries.selectFollowing(userId)),
    ]);
    return { followers, following };
  };
  return useFetchedData(['followCounts', userId, isFollowing], fetchCounts, {
    enabled: isFollowing !== undefined,
    placeholderData: keepPreviousData,
  }).data;
}

/** `direction` is 'followers' or 'following'. Data is a list of `{ id }` players. */
export function useFollowPages(userId, direction) {
  const isFollowers = direction === 'followers';
  const result = useLivePages(
    isFollowers ? queries.selectFollowers(userId) : queries.selectFollowing(userId),
    15,
  );
  return mapResult(result, (follows) =>
    follows.map((follow) => ({ id: isFollowers ? follow.followerId : follow.followeeId })),
  );
}

export function usePlayerSearch(text) {
  const [searchKey, setSearchKey] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSearchKey(toSearchKey(text)), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return useFetchedData(
    ['playerSearch', searchKey],
    (client) => fetchData(client, queries.selectPlayersByPrefix(searchKey)),
    {
      enabled: searchKey !== '',
      placeholderData: keepPreviousData,
    },
  );
}
