import { getMessagesPath } from '../../league/documentIds.js';
import { OPEN_STATUSES, UNRESOLVED_STATUSES } from '../../league/fixtures/fixture.js';
import { AUTO_CONFIRM_DELAY_MS } from '../../league/fixtures/timeLimits.js';

// Every server query, as data. A test checks each export against firestore.indexes.json.

const createQuerySpec = (collection, ...where) => ({ collection, where });

function selectDue(collection, field, now, ...filters) {
  return {
    ...createQuerySpec(collection, ...filters, [field, '<=', now]),
    orderBy: [[field, 'asc']],
  };
}

export const selectDueJobs = (now) => selectDue('jobs', 'dueAt', now);
export const selectDueAlerts = (now) => selectDue('alerts', 'nextAttemptAt', now);
export const selectDueDeletions = (now) => selectDue('accountDeletions', 'dueAt', now);
export const selectDueSeasonSetups = (now) => selectDue('tournaments', 'seasonSetupDueAt', now);
export const selectDueReminders = (now) =>
  selectDue('fixtures', 'nextReminderAt', now, ['status', '==', 'scheduled']);
export const selectFixturesDueForPlanning = (now) => selectDue('fixtures', 'nextPlanAt', now);
export const selectExpiredProposals = (now) => selectDue('fixtures', 'proposal.expiresAt', now);
export const selectExpiredImages = (now) => selectDue('images', 'expiresAt', now);
export const selectUnansweredReports = (now) =>
  selectDue('fixtures', 'reportedAt', now - AUTO_CONFIRM_DELAY_MS, ['status', '==', 'reported']);

export const selectUnscheduledFixtures = (userIds) =>
  createQuerySpec(
    'fixtures',
    ['playerIds', 'array-contains-any', userIds],
    ['status', '==', 'unscheduled'],
  );

export const selectScheduledFixtures = (userId) =>
  createQuerySpec(
    'fixtures',
    ['playerIds', 'array-contains', userId],
    ['status', '==', 'scheduled'],
  );

export const selectPlayerFixtures = (userId) =>
  createQuerySpec('fixtures', ['playerIds', 'array-contains', userId]);

const selectInDivision = (divisionId, seasonNumber, ...filters) =>
  createQuerySpec(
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
  selectInDivision(divisionId, seasonNumber, ['status', 'in', OPEN_STATUSES]);

const selectInSeason = (tournamentId, seasonNumber, ...filters) =>
  createQuerySpec(
    'fixtures',
    ['tournamentId', '==', tournamentId],
    ['seasonNumber', '==', seasonNumber],
    ...filters,
  );

export const selectSeasonFixtures = (tournamentId, seasonNumber) =>
  selectInSeason(tournamentId, seasonNumber);

export const selectUnresolvedFixtures = (tournamentId, seasonNumber) =>
  selectInSeason(tournamentId, seasonNumber, ['status', 'in', UNRESOLVED_STATUSES]);

export const selectBlockedFixtures = (tournamentId, seasonNumber) => ({
  ...selectInSeason(tournamentId, seasonNumber, ['blockedReason', '>', '']),
  orderBy: [['blockedReason', 'desc']],
});

export const selectOpenProposals = (userIds, now) => ({
  ...createQuerySpec(
    'fixtures',
    ['playerIds', 'array-contains-any', userIds],
    ['proposal.expiresAt', '>', now],
  ),
  orderBy: [['proposal.expiresAt', 'asc']],
});

export const selectUnfinishedTournaments = (userId) =>
  createQuerySpec(
    'tournaments',
    ['memberIds', 'array-contains', userId],
    ['status', 'in', ['draft', 'active']],
  );

export const selectTournamentMemberships = (tournamentId) =>
  createQuerySpec('memberships', ['tournamentId', '==', tournamentId]);
export const selectPlayerMemberships = (userId) =>
  createQuerySpec('memberships', ['userId', '==', userId]);
export const selectPlayerStandings = (userId) =>
  createQuerySpec('standings', ['playerIds', 'array-contains', userId]);

export const selectMessages = (conversationId) => createQuerySpec(getMessagesPath(conversationId));

export const selectLatestMessage = (conversationId) => ({
  ...selectMessages(conversationId),
  orderBy: [['createdAt', 'desc']],
  limit: 1,
});

const selectSince = (conversationId, sinceAt, ...filters) => ({
  ...selectMessages(conversationId),
  where: [...filters, ['createdAt', '>=', sinceAt]],
  orderBy: [['createdAt', 'desc']],
});

export const selectMessagesSince = (conversationId, senderId, sinceAt) =>
  selectSince(conversationId, sinceAt, ['senderId', '==', senderId]);

export const selectDeletedMessagesSince = (conversationId, senderId, sinceAt) =>
  selectSince(conversationId, sinceAt, ['senderId', '==', senderId], ['isDeleted', '==', true]);

export const selectPlayerDevices = (userId) =>
  createQuerySpec('deviceTokens', ['userId', '==', userId]);
export const selectTokenRegistrations = (token) =>
  createQuerySpec('deviceTokens', ['token', '==', token]);
export const selectPushReceipts = (userId) =>
  createQuerySpec('pushReceipts', ['userId', '==', userId]);
export const selectAlertsMentioning = (userId) =>
  createQuerySpec('alerts', ['mentionedIds', 'array-contains', userId]);
export const selectFollowsBy = (userId) => createQuerySpec('follows', ['followerId', '==', userId]);
export const selectFollowsOf = (userId) => createQuerySpec('follows', ['followeeId', '==', userId]);
export const selectBlocksBy = (userId) => createQuerySpec('blocks', ['blockerId', '==', userId]);
export const selectBlocksOf = (userId) => createQuerySpec('blocks', ['blockedId', '==', userId]);
export const selectAbuseReportsAbout = (userId) =>
  createQuerySpec('abuseReports', ['subjectId', '==', userId]);
export const selectTournamentAbuseReports = (tournamentId) =>
  createQuerySpec('abuseReports', ['tournamentId', '==', tournamentId]);
export const selectModerators = () => createQuerySpec('moderators');
