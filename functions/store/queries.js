import {
  AUTO_CONFIRM_DELAY_MS,
  UNPLAYED_STATUSES,
  UNRESOLVED_STATUSES,
} from '../../league/fixtures/fixture.js';

// Every server query, as data. A test checks each export against firestore.indexes.json.

const select = (collection, ...where) => ({ collection, where });

function selectDue(collection, field, now, ...filters) {
  return { ...select(collection, ...filters, [field, '<=', now]), orderBy: [[field, 'asc']] };
}

export const selectDueJobs = (now) => selectDue('jobs', 'dueAt', now);
export const selectDueAlerts = (now) => selectDue('alerts', 'nextAttemptAt', now);
export const selectDueDeletions = (now) => selectDue('accountDeletions', 'dueAt', now);
export const selectDueSeasonSetups = (now) => selectDue('tournaments', 'seasonSetupDueAt', now);
export const selectDueReminders = (now) =>
  selectDue('fixtures', 'nextReminderAt', now, ['status', '==', 'scheduled']);
export const selectFixturesInRange = (now) => selectDue('fixtures', 'nextPlanAt', now);
export const selectExpiredProposals = (now) => selectDue('fixtures', 'proposal.expiresAt', now);
export const selectExpiredImages = (now) => selectDue('images', 'expiresAt', now);
export const selectUnansweredReports = (now) =>
  selectDue('fixtures', 'reportedAt', now - AUTO_CONFIRM_DELAY_MS, ['status', '==', 'reported']);

export const selectUnscheduledFixtures = (userIds) =>
  select('fixtures', ['playerIds', 'array-contains-any', userIds], ['status', '==', 'unscheduled']);

export const selectScheduledFixtures = (userId) =>
  select('fixtures', ['playerIds', 'array-contains', userId], ['status', '==', 'scheduled']);

export const selectPlayerFixtures = (userId) =>
  select('fixtures', ['playerIds', 'array-contains', userId]);

const selectInDivision = (divisionId, seasonNumber, ...filters) =>
  select(
    'fixtures',
    ['divisionId', '==', divisionId],
    ['seasonNumber', '==', seasonNumber],
    ...filters,
  );

export const selectDivisionFixtures = (divisionId, seasonNumber) =>
  selectInDivision(divisionId, seasonNumber);

export const selectMemberFixtures = (divisionId, seasonNumber, userId) =>
  selectInDivision(divisionId, seasonNumber, ['playerIds', 'array-contains', userId]);

export const selectOpenFixtures = (divisionId, seasonNumber) =>
  selectInDivision(divisionId, seasonNumber, [
    'status',
    'in',
    [...UNPLAYED_STATUSES, ...UNRESOLVED_STATUSES],
  ]);

const selectInSeason = (tournamentId, seasonNumber, ...filters) =>
  select(
    'fixtures',
    ['tournamentId', '==', tournamentId],
    ['seasonNumber', '==', seasonNumber],
    ...filters,
  );

export const selectSeasonFixtures = (tournamentId, seasonNumber) =>
  selectInSeason(tournamentId, seasonNumber);

export const selectUnresolvedFixtures = (tournamentId, seasonNumber) =>
  selectInSeason(tournamentId, seasonNumber, ['status', 'in', UNRESOLVED_STATUSES]);

export const selectUnfinishedTournaments = (userId) =>
  select(
    'tournaments',
    ['memberIds', 'array-contains', userId],
    ['status', 'in', ['draft', 'active']],
  );

export const selectTournamentMemberships = (tournamentId) =>
  select('memberships', ['tournamentId', '==', tournamentId]);
export const selectPlayerMemberships = (userId) => select('memberships', ['userId', '==', userId]);
export const selectPlayerStandings = (userId) =>
  select('standings', ['playerIds', 'array-contains', userId]);

export const selectMessages = (conversationId) =>
  select(`conversations/${conversationId}/messages`);

export const selectLatestMessage = (conversationId) => ({
  ...selectMessages(conversationId),
  orderBy: [['createdAt', 'desc']],
  limit: 1,
});

export const selectMessagesSince = (conversationId, senderId, sinceAt) => ({
  ...selectMessages(conversationId),
  where: [
    ['senderId', '==', senderId],
    ['createdAt', '>=', sinceAt],
  ],
  orderBy: [['createdAt', 'asc']],
});

export const selectPlayerDevices = (userId) => select('deviceTokens', ['userId', '==', userId]);
export const selectTokenRegistrations = (token) => select('deviceTokens', ['token', '==', token]);
export const selectPushReceipts = (userId) => select('pushReceipts', ['userId', '==', userId]);
export const selectAlertsMentioning = (userId) =>
  select('alerts', ['mentionedIds', 'array-contains', userId]);
export const selectFollowsBy = (userId) => select('follows', ['followerId', '==', userId]);
export const selectFollowsOf = (userId) => select('follows', ['followeeId', '==', userId]);
export const selectBlocksBy = (userId) => select('blocks', ['blockerId', '==', userId]);
export const selectBlocksOf = (userId) => select('blocks', ['blockedId', '==', userId]);
export const selectAbuseReportsAbout = (userId) =>
  select('abuseReports', ['subjectId', '==', userId]);
export const selectModerators = () => select('moderators');
