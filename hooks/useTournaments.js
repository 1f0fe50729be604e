import sortBy from 'lodash/sortBy';
import { selectAbuseReports } from '../firebase/queries/moderation';
import {
  selectBlockedFixtures,
  selectOverdueFixtures,
  selectSeasonFixtures,
} from '../firebase/queries/fixtures';
import * as queries from '../firebase/queries/tournaments';
import { fetchCount } from '../firebase/reads';
import { OPEN_STATUSES, UNPLAYED_STATUSES, UNRESOLVED_STATUSES } from '../league/fixtures/fixture';
import { isMember } from '../league/roles';
import { hasLonePlayer } from '../league/standings';
import { QUARTER_HOUR_MS } from '../league/time';
import { useFetchedData } from './useFetchedData';
import { mapResult, useLiveData, useLivePages } from './useLiveData';
import { useNow } from './useNow';
import { useProfile } from './useSession';

const getSeason = (tournament) => ({
  tournamentId: tournament.id,
  seasonNumber: tournament.seasonNumber,
});

export const useTournament = (tournamentId) =>
  useLiveData(tournamentId && queries.selectTournament(tournamentId));

export const usePlayerTournaments = (userId) =>
  useLivePages(queries.selectPlayerTournaments(userId), 6);

export const usePlayerMemberships = (userId) =>
  useLivePages(queries.selectPlayerMemberships(userId), 5);

export const useDivisionName = (divisionId) =>
  useLiveData(divisionId && queries.selectDivision(divisionId)).data?.name;

export const useFormerMembers = (tournamentId) =>
  useLivePages(queries.selectFormerMembers(tournamentId), 10);

export function useMembersWithoutAvailability(tournamentId, pageSize) {
  return useLivePages(queries.selectMembersWithoutAvailability(tournamentId), pageSize);
}

export function useStandings(tournament, seasonNumber = tournament.seasonNumber) {
  return mapResult(useLiveData(queries.selectStandings(tournament.id, seasonNumber)), (tables) =>
    sortBy(tables, 'tier'),
  );
}

/** Undefined for a spectator. */
export function useJoinCode(tournament) {
  const { id: userId } = useProfile();
  return useLiveData(isMember(tournament, userId) && queries.selectJoinCodes(tournament.id))
    .data?.[0]?.id;
}

export function useAttentionLists(tournament, pageSize) {
  const season = getSeason(tournament);
  const now = useNow(QUARTER_HOUR_MS);
  const unavailable = useMembersWithoutAvailability(tournament.id, pageSize);
  return {
    disputed: useLivePages(selectSeasonFixtures({ ...season, statuses: ['disputed'] }), pageSize),
    overdue: useLivePages(selectOverdueFixtures(season, now), pageSize),
    blocked: useLivePages(selectBlockedFixtures(season), pageSize),
    unavailable: tournament.status === 'finished' ? { data: [] } : unavailable,
    loneDivisions: mapResult(useStandings(tournament), (tables) =>
      tournament.status === 'active' ? tables.filter(hasLonePlayer) : [],
    ),
    abuseReports: useLivePages(selectAbuseReports(tournament.id), pageSize),
  };
}

export function useIsSeasonComplete(tournament) {
  const selectFirst = (statuses) => ({
    ...selectSeasonFixtures({ ...getSeason(tournament), statuses }),
    limit: 1,
  });
  const openFixtures = useLiveData(selectFirst(OPEN_STATUSES)).data;
  const results = useLiveData(openFixtures?.length === 0 && selectFirst(['confirmed'])).data;
  return results?.length > 0;
}

/** What closing the season would void, and the results that block it. */
export function useOpenFixtures(tournament) {
  const season = getSeason(tournament);
  const unplayedSpec = selectSeasonFixtures({ ...season, statuses: UNPLAYED_STATUSES });
  return {
    unplayedCount: useFetchedData(['count', unplayedSpec], (client) =>
      fetchCount(client, unplayedSpec),
    ),
    unresolved: useLivePages(selectSeasonFixtures({ ...season, statuses: UNRESOLVED_STATUSES }), 5),
  };
}
