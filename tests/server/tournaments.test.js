import assert from 'node:assert/strict';
import { test } from 'node:test';
import range from 'lodash/range.js';
import { LIMITS, RATE_LIMITS } from '../../league/limits.js';
import { HOUR_MS } from '../../league/time.js';
import { assertRefused } from '../support/assertions.js';
import { TOURNAMENT_SETTINGS } from '../support/defaults.js';
import { assertInvariants } from '../support/invariants.js';
import { createActiveLeague, createDraft, TUESDAY_EVENING } from '../support/scenarios.js';
import { TestServer } from '../support/testServer.js';

const INVALID_SETTINGS = [
  ['name', { name: 'ab' }],
  ['colorHex', { colorHex: '#123456' }],
  ['divisionCount', { divisionCount: 6 }],
  ['divisionCapacity', { divisionCapacity: 3 }],
  ['matchMinutes', { matchMinutes: 91 }],
  ['deadline', { deadline: '2027-01-10' }],
  ['deadline', { deadline: '2031-01-10' }],
  ['promoteCount', { divisionCount: 3, promoteCount: 3 }],
];

for (const [field, overrides] of INVALID_SETTINGS) {
  test(`createTournament refuses ${JSON.stringify(overrides)}`, async () => {
    const player = await new TestServer().createPlayer('Owner');
    await assertRefused(
      player.callAction('createTournament', { ...TOURNAMENT_SETTINGS, ...overrides }),
      { field },
    );
    assert.deepEqual(await player.server.findDocuments('tournaments'), []);
  });
}

test('a repeated createTournament returns the first tournament', async () => {
  const player = await new TestServer().createPlayer('Owner');
  const createOnce = () =>
    player.callAction('createTournament', { ...TOURNAMENT_SETTINGS, requestId: 'tap' });
  assert.deepEqual(await createOnce(), await createOnce());
});

test('joining fills the lowest division first', async () => {
  const { getTable } = await createDraft({ playerCount: 5, divisionCount: 2 });
  assert.deepEqual([(await getTable(1)).rows.length, (await getTable(2)).rows.length], [1, 4]);
});

test('"already a member" is checked before "tournament full"', async () => {
  const { owner, code } = await createDraft({ playerCount: 4 });
  await assertRefused(owner.callAction('joinTournament', { code }), /already a member/);
});

test('20 players racing for 4 open positions: 4 join and 16 are told it is full', async () => {
  const { server, code } = await createDraft({ playerCount: 1, divisionCapacity: 5 });
  const joiners = await Promise.all(
    range(20).map((index) => server.createPlayer(`Racer ${index}`)),
  );
  const results = await Promise.allSettled(
    joiners.map((joiner) => joiner.callAction('joinTournament', { code })),
  );
  assert.deepEqual(
    results.flatMap((result) => result.reason?.message ?? []),
    Array(16).fill('Can’t join: tournament full.'),
  );
  await assertInvariants(server);
});

test('a regenerated code replaces the old one', async () => {
  const { server, code, callAsOwner } = await createDraft();
  await callAsOwner('regenerateCode');
  await assertRefused(
    (await server.createPlayer('Late')).callAction('joinTournament', { code }),
    /code not found/,
  );
});

test('join attempts are limited per hour', async () => {
  const player = await new TestServer().createPlayer('Guesser');
  const joinWithUnknownCode = () => player.callAction('joinTournament', { code: 'AAAAAA' });
  for (let count = 0; count < RATE_LIMITS.join.maxCount; count += 1)
    await assertRefused(joinWithUnknownCode(), /code not found/);
  await assertRefused(joinWithUnknownCode(), {
    code: 'resource-exhausted',
    message: 'Too many attempts. Try again in 60 minutes.',
  });
  player.server.now += HOUR_MS;
  await assertRefused(joinWithUnknownCode(), /code not found/);
});

test('tournaments per player are limited', async () => {
  const player = await new TestServer().createPlayer('Collector');
  for (let count = 0; count < LIMITS.tournamentsPerPlayer; count += 1)
    await player.callAction('createTournament', TOURNAMENT_SETTINGS);
  await assertRefused(
    player.callAction('createTournament', TOURNAMENT_SETTINGS),
    /at most 30 tournaments/,
  );
});

test('a membership shows whether its player has availability', async () => {
  const { players, getMembership } = await createDraft();
  await players[0].saveAvailability(TUESDAY_EVENING);
  assert.deepEqual(
    (await Promise.all(players.map(getMembership))).map((membership) => membership.hasAvailability),
    [true, false],
  );
});

test('a division rename reaches its table', async () => {
  const { callAsOwner, getTable } = await createActiveLeague();
  await callAsOwner('updateTournament', { divisionNames: ['Premier'] });
  assert.equal((await getTable()).divisionName, 'Premier');
});

test('removing a division from a draft moves its players', async () => {
  const { server, callAsOwner, getTable } = await createDraft({ playerCount: 3, divisionCount: 2 });
  await callAsOwner('updateTournament', { divisionCount: 1 });
  assert.deepEqual([(await getTable(1)).rows.length, await getTable(2)], [3, null]);
  await assertInvariants(server);
});

test('a division added mid-season pairs the players who join it', async () => {
  const { server, code, callAsOwner, tournamentId, listFixtures } = await createActiveLeague();
  await callAsOwner('updateTournament', { divisionCount: 2 });
  for (const tag of ['Late 1', 'Late 2'])
    await (await server.createPlayer(tag)).callAction('joinTournament', { code });
  assert.equal((await listFixtures({ divisionId: `${tournamentId}-2` })).length, 1);
});

for (const [field, value] of Object.entries({ legs: 2, divisionCount: 1, divisionCapacity: 4 })) {
  test(`an active tournament refuses ${field}=${value}`, async () => {
    const { callAsOwner } = await createActiveLeague({
      playerCount: 5,
      divisionCount: 2,
      divisionCapacity: 5,
    });
    await assertRefused(callAsOwner('updateTournament', { [field]: value }), { field });
  });
}

test('deleting a draft removes all of its documents', async () => {
  const { server, owner, tournamentId, callAsOwner } = await createDraft();
  await owner.sendMessage(tournamentId, 'Hello');
  await callAsOwner('deleteTournament');
  await server.runDueWork();
  assert.deepEqual(
    (await server.store.db.listCollections()).map(({ id }) => id),
    ['calendars', 'gamerTags', 'joinLocks', 'rateLimits', 'users'],
  );
});

test('an active tournament cannot be deleted', async () => {
  await assertRefused((await createActiveLeague()).callAsOwner('deleteTournament'), /Only a draft/);
});
