import { getPairId } from '../../league/documentIds';

// `mirrorKey` gives a query that contains the current time a stable key in the offline mirror.

const selectFixtures = (where, ...orderBy) => ({ collection: 'fixtures', where, orderBy });
const filterByPlayer = (userId) => ['playerIds', 'array-contains', userId];
const filterByStatus = (status) => ['status', '==', status];
const filterBySeason = ({ tournamentId, seasonNumber }) => [
  ['tournamentId', '==', tournamentId],
  ['seasonNumber', '==', seasonNumber],
];

export const selectFixture = (fixtureId) => ({ collection: 'fixtures', id: fixtureId });

export const selectEvidence = (fixtureId) => ({
  collection: 'resultEvidence',
  where: [['fixtureId', '==', fixtureId]],
});

export const selectUpcomingFixtures = (userId, sinceAt) => ({
  ...selectFixtures(
    [filterByPlayer(userId), filterByStatus('scheduled'), ['scheduledAt', '>=', sinceAt]],
    ['scheduledAt', 'asc'],
  ),
  mirrorKey: 'upcomingFixtures',
});

export const selectUnreportedFixtures = (userId, beforeAt) => ({
  ...selectFixtures(
    [filterByPlayer(userId), filterByStatus('scheduled'), ['scheduledAt', '<', beforeAt]],
    ['scheduledAt', 'asc'],
  ),
  mirrorKey: 'unreportedFixtures',
});

export const selectWaitingFixtures = (userId) =>
  selectFixtures([filterByPlayer(userId), filterByStatus('unscheduled')], ['round', 'asc']);

export const selectFixturesToAnswer = (userId) => selectFixtures([['responderId', '==', userId]]);

export const selectWeekFixtures = (userId, startAt, endAt) =>
  selectFixtures(
    [filterByPlayer(userId), ['calendarAt', '>=', startAt], ['calendarAt', '<', endAt]],
    ['calendarAt', 'asc'],
  );

export const selectRecentResults = (userId) =>
  selectFixtures([filterByPlayer(userId), filterByStatus('confirmed')], ['confirmedAt', 'desc']);

export const selectRecentMeetings = (userId, otherId) =>
  selectFixtures(
    [['pairId', '==', getPairId(userId, otherId)], filterByStatus('confirmed')],
    ['confirmedAt', 'desc'],
  );

export const selectFollowedFixtures = (userIds, sinceAt) =>
  selectFixtures(
    [
      ['playerIds', 'array-contains-any', userIds],
      filterByStatus('scheduled'),
      ['endAt', '>', sinceAt],
    ],
    ['endAt', 'asc'],
  );

/** `userId`, `divisionId`, `statuses` and `round` are optional filters. */
export function selectSeasonFixtures({ userId, divisionId, statuses, round, ...season }) {
  const scopeFilter = userId
    ? filterByPlayer(userId)
    : divisionId && ['divisionId', '==', divisionId];
  const where = [
    ...filterBySeason(season),
    scopeFilter,
    statuses && ['status', 'in', statuses],
  ].filter(Boolean);
  return round
    ? selectFixtures([...where, ['round', '==', round]])
    : selectFixtures(where, ['round', 'asc']);
}

export const selectBlockedFixtures = (season) =>
  selectFixtures(
    [...filterBySeason(season), ['blockedReason', '>', '']],
    ['blockedReason', 'desc'],
  );

export const selectOverdueFixtures = (season, now) => ({
  ...selectFixtures(
    [...filterBySeason(season), filterByStatus('scheduled'), ['endAt', '<=', now]],
    ['endAt', 'asc'],
  ),
  mirrorKey: `overdueFixtures/${season.tournamentId}`,
});
