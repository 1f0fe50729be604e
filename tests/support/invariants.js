import assert from 'node:assert/strict';
import countBy from 'lodash/countBy.js';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { EMPTY_RECORD } from '../../league/outcomes.js';
import { buildRows } from '../../league/standings.js';
import { toLocalDate } from '../../league/time.js';
import { assertFields } from './assertions.js';

const COLLECTIONS = [
  'users',
  'tournaments',
  'memberships',
  'fixtures',
  'standings',
  'calendars',
  'playerStats',
  'headToHead',
  'conversations',
];

const listSorted = (items, field) => items.map((item) => item[field]).sort();
const filterByPlayer = (fixtures, userId) =>
  fixtures.filter((fixture) => fixture.playerIds.includes(userId));

function recountRecord(fixtures, userId) {
  const scores = fixtures.map(({ homeId, homeGoals, awayGoals, isWalkover }) =>
    homeId === userId
      ? { own: homeGoals, other: awayGoals, isWalkover }
      : { own: awayGoals, other: homeGoals, isWalkover },
  );
  const playedScores = scores.filter((score) => !score.isWalkover);
  return {
    played: scores.length,
    won: scores.filter(({ own, other }) => own > other).length,
    drawn: scores.filter(({ own, other }) => own === other).length,
    lost: scores.filter(({ own, other }) => own < other).length,
    goalsFor: sumBy(playedScores, 'own'),
    goalsAgainst: sumBy(playedScores, 'other'),
  };
}

function assertBookings({ calendars, fixtures }, now) {
  for (const calendar of calendars) {
    const booked = sortBy(
      filterByPlayer(fixtures, calendar.id).filter((fixture) => fixture.scheduledAt !== null),
      'scheduledAt',
    );
    for (const [index, fixture] of booked.slice(1).entries()) {
      assert.ok(
        booked[index].endAt <= fixture.scheduledAt,
        `userId=${calendar.id} is double-booked by fixtureId=${fixture.id}`,
      );
    }
    const countsByDate = countBy(booked, (fixture) =>
      toLocalDate(fixture.scheduledAt, calendar.timeZone),
    );
    assert.ok(
      Math.max(...Object.values(countsByDate)) <= 2,
      `userId=${calendar.id} exceeds two fixtures a day`,
    );
    const isUpcoming = ({ endAt }) => endAt > now;
    assert.deepEqual(
      listSorted(calendar.bookings.filter(isUpcoming), 'startAt'),
      listSorted(booked.filter(isUpcoming), 'scheduledAt'),
    );
  }
}

function assertRosters({ tournaments, memberships, standings, conversations }) {
  for (const tournament of tournaments) {
    const members = memberships.filter(
      (membership) => membership.tournamentId === tournament.id && membership.active,
    );
    assert.deepEqual([...tournament.memberIds].sort(), listSorted(members, 'userId'));
    assert.deepEqual(
      [...tournament.adminIds].sort(),
      listSorted(
        members.filter(({ role }) => role !== 'player'),
        'userId',
      ),
    );
    assert.deepEqual(
      conversations.find(({ id }) => id === tournament.id).memberIds,
      tournament.memberIds,
    );
    for (const table of standings.filter(
      ({ tournamentId, isFinal }) => tournamentId === tournament.id && !isFinal,
    )) {
      const divisionMembers = members.filter(
        (membership) => membership.divisionId === table.divisionId,
      );
      assert.ok(
        divisionMembers.length <= tournament.divisionCapacity,
        `divisionId=${table.divisionId} is over capacity`,
      );
      assert.deepEqual(
        listSorted(
          table.rows.filter((row) => row.isActive),
          'userId',
        ),
        listSorted(divisionMembers, 'userId'),
      );
    }
  }
}

function assertTables({ tournaments, standings, fixtures }) {
  const fixturesByTable = groupBy(
    fixtures,
    (fixture) => `${fixture.divisionId}_${fixture.seasonNumber}`,
  );
  for (const table of standings) {
    const tableFixtures = fixturesByTable[table.id] ?? [];
    const results = tableFixtures.filter((fixture) => fixture.status === 'confirmed');
    const rebuiltRows = buildRows({
      entrants: table.rows,
      results,
      adjustments: table.adjustments,
    });
    // Anonymizing a tag keeps its row in position, so order is compared by the ranking figures.
    const listRanks = (rows) =>
      rows.map((row) => pick(row, 'points', 'goalDifference', 'goalsFor'));
    assert.deepEqual(listRanks(table.rows), listRanks(rebuiltRows));
    for (const row of rebuiltRows)
      assertFields(
        table.rows.find(({ userId }) => userId === row.userId),
        row,
      );

    const { status, legs } = tournaments.find(({ id }) => id === table.tournamentId);
    if (table.isFinal || status !== 'active') continue;
    const playerCount = table.rows.filter((row) => row.isActive).length;
    const meetings = tableFixtures
      .filter((fixture) => !fixture.hasDepartedPlayer)
      .map((fixture) => `${fixture.pairId} ${fixture.leg}`);
    const expectedCount = (playerCount * Math.max(0, playerCount - 1) * legs) / 2;
    assert.deepEqual([meetings.length, new Set(meetings).size], [expectedCount, expectedCount]);
  }
}

function assertStatistics({ users, fixtures, playerStats, headToHead }) {
  const [statsById, headToHeadById] = [keyBy(playerStats, 'id'), keyBy(headToHead, 'id')];
  const confirmed = fixtures.filter((fixture) => fixture.status === 'confirmed');
  for (const { id: userId } of users) {
    const results = filterByPlayer(confirmed, userId);
    assertFields(statsById[userId] ?? EMPTY_RECORD, recountRecord(results, userId));
    for (const [pairId, meetings] of Object.entries(groupBy(results, 'pairId'))) {
      assert.deepEqual(headToHeadById[pairId][userId], recountRecord(meetings, userId));
    }
  }
}

/** Asserts that all derived data equals a recount from the fixtures. Returns the documents read. */
export async function assertInvariants(server) {
  const documentLists = await Promise.all(
    COLLECTIONS.map((collection) => server.findDocuments(collection)),
  );
  const state = Object.fromEntries(
    COLLECTIONS.map((collection, index) => [collection, documentLists[index]]),
  );
  assertBookings(state, server.now);
  assertRosters(state);
  assertTables(state);
  assertStatistics(state);
  return state;
}
