import chunk from 'lodash/chunk';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { callAction } from '../firebase/actions';
import * as queries from '../firebase/queries/fixtures';
import { selectFollowList } from '../firebase/queries/players';
import { fetchData } from '../firebase/reads';
import { isOverdue } from '../league/fixtures/fixture';
import { MAX_FILTER_VALUES } from '../league/limits';
import { HOUR_MS, MINUTE_MS, QUARTER_HOUR_MS } from '../league/time';
import { useFetchedData } from './useFetchedData';
import { combineResults, mapResult, useLiveData, useLivePages } from './useLiveData';
import { useNow } from './useNow';
import { useProfile } from './useSession';
import { useTournament } from './useTournaments';

const HOME_PAGE_SIZE = 3;
const LIST_PAGE_SIZE = 16;
const FOLLOWED_FIXTURE_COUNT = 3;

/** Data is the `{ fixture, tournament, userId, now }` that league/fixtures takes, or null if missing. */
export function useFixtureContext(fixtureId) {
  const { id: userId } = useProfile();
  const now = useNow();
  const fixtureResult = useLiveData(queries.selectFixture(fixtureId));
  const tournamentResult = useTournament(fixtureResult.data?.tournamentId);
  if (fixtureResult.data === null) return fixtureResult;
  return mapResult(combineResults(fixtureResult, tournamentResult), ([fixture, tournament]) => ({
    fixture,
    tournament,
    userId,
    now,
  }));
}

export const useEvidence = (fixtureId) => useLiveData(queries.selectEvidence(fixtureId));

export const useSeasonFixtures = (filters) =>
  useLivePages(queries.selectSeasonFixtures(filters), LIST_PAGE_SIZE);

export function useWeekFixtures({ startAt, endAt }) {
  return useLivePages(queries.selectWeekFixtures(useProfile().id, startAt, endAt), LIST_PAGE_SIZE);
}

export const useFixturesToAnswer = () =>
  useLivePages(queries.selectFixturesToAnswer(useProfile().id), HOME_PAGE_SIZE);

export const useWaitingFixtures = () =>
  useLivePages(queries.selectWaitingFixtures(useProfile().id), HOME_PAGE_SIZE);

/** The user's next three matches, and those whose time passed with no report. */
export function useScheduledFixtures() {
  const { id: userId } = useProfile();
  const now = useNow(MINUTE_MS);
  // The queries split at a boundary that moves hourly and precedes any match in progress.
  const boundaryAt = useNow(HOUR_MS) - 2 * HOUR_MS;
  // At most two matches, the daily limit, can have ended since the boundary.
  const recent = useLiveData({
    ...queries.selectUpcomingFixtures(userId, boundaryAt),
    limit: HOME_PAGE_SIZE + 2,
  });
  const older = useLivePages(queries.selectUnreportedFixtures(userId, boundaryAt), HOME_PAGE_SIZE);
  const [recentlyEnded, upcoming] = partition(recent.data, (fixture) => isOverdue(fixture, now));
  return {
    upcoming: mapResult(recent, () => upcoming.slice(0, HOME_PAGE_SIZE)),
    overdue: mapResult(older, (fixtures) => uniqBy([...fixtures, ...recentlyEnded], 'id')),
  };
}

export function useFollowedFixtures() {
  const { id: userId } = useProfile();
  const now = useNow(QUARTER_HOUR_MS);
  const followeeIds = useLiveData(selectFollowList(userId)).data?.followeeIds ?? [];
  const fetchFollowedFixtures = async (client) => {
    const pages = await Promise.all(
      chunk(followeeIds, MAX_FILTER_VALUES).map((ids) =>
        fetchData(client, {
          ...queries.selectFollowedFixtures(ids, now),
          limit: FOLLOWED_FIXTURE_COUNT,
        }),
      ),
    );
    const fixtures = uniqBy(pages.flat(), 'id').filter(
      (fixture) => !fixture.playerIds.includes(userId),
    );
    return sortBy(fixtures, 'scheduledAt').slice(0, FOLLOWED_FIXTURE_COUNT);
  };
  return useFetchedData(['followedFixtures', followeeIds, now], fetchFollowedFixtures, {
    staleTime: MINUTE_MS,
  });
}

export function useTimeSuggestions({ id: fixtureId, blockedReason }) {
  return useFetchedData(['suggestTimes', fixtureId, blockedReason], (client) =>
    callAction(client, 'suggestTimes', { fixtureId }),
  );
}
