import { callAction } from '../firebase/actions';
import { selectUpcomingFixtures } from '../firebase/queries/fixtures';
import { selectLatestBookingAlert } from '../firebase/queries/notifications';
import { selectAvailability } from '../firebase/queries/players';
import { parseAvailability } from '../league/scheduling/availability';
import { findOverlap } from '../league/scheduling/intervals';
import { getDateRangeInterval, HOUR_MS } from '../league/time';
import { useFetchedData } from './useFetchedData';
import { mapResult, useLiveData } from './useLiveData';
import { useNow } from './useNow';
import { useProfile } from './useSession';

export function useAvailability() {
  const { data, error, refetch } = useLiveData(selectAvailability(useProfile().id));
  return { data: data === undefined ? undefined : parseAvailability(data), error, refetch };
}

/** True while loading, so that no prompt to paint flashes. */
export const useHasOwnSlots = () => {
  const { data } = useLiveData(selectAvailability(useProfile().id));
  return data === undefined || data?.slots.length > 0;
};

/** `savedSlots` is part of the cache key, because hints are relative to the saved week. */
export function useSlotHints(savedSlots, enabled) {
  return useFetchedData(
    ['suggestSlots', savedSlots],
    (client) => callAction(client, 'suggestSlots'),
    { enabled },
  );
}

export const useLatestBookingAlert = () =>
  useLiveData(selectLatestBookingAlert(useProfile().id)).data?.[0];

export function useFixturesWhileAway(awayRanges) {
  const { id: userId, timeZone } = useProfile();
  const now = useNow(HOUR_MS);
  const intervals = awayRanges.map((range) => getDateRangeInterval(range, timeZone));
  const spec = { ...selectUpcomingFixtures(userId, now), mirrorKey: 'allUpcomingFixtures' };
  return mapResult(useLiveData(awayRanges.length > 0 && spec), (fixtures) =>
    fixtures.filter((fixture) => findOverlap(intervals, fixture.scheduledAt, fixture.endAt)),
  );
}
