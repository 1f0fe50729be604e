import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dispatchAction } from '../../functions/api/actions.js';
import { assertFields, assertRefused } from '../support/assertions.js';
import { LONDON } from '../support/defaults.js';
import { assertInvariants } from '../support/invariants.js';
import {
  createActiveLeague,
  createBookedMatch,
  createDraft,
  createReportedMatch,
} from '../support/scenarios.js';
import { TestServer } from '../support/testServer.js';

test('a gamer tag is unique without case', async () => {
  const server = new TestServer();
  await server.createPlayer('Striker');
  await assertRefused(server.createPlayer(' STRIKER '), {
    message: 'Gamer tag taken',
    field: 'gamerTag',
  });
});

test('one of two accounts racing for a tag gets it', async () => {
  const server = new TestServer();
  await Promise.allSettled([server.createPlayer('Striker'), server.createPlayer('striker')]);
  assert.equal((await server.findDocuments('users')).length, 1);
});

test('a repeated createProfile succeeds', async () => {
  const player = await new TestServer().createPlayer('Striker');
  assert.deepEqual(
    await player.callAction('createProfile', { gamerTag: 'Striker', timeZone: LONDON }),
    {},
  );
});

test('an unknown time zone is a field error', async () => {
  await assertRefused(new TestServer().createPlayer('Striker', 'Mars/Olympus'), {
    field: 'timeZone',
  });
});

test('an inherited property name is not an action', async () => {
  await assertRefused(dispatchAction(new TestServer(), { data: { action: 'constructor' } }), {
    code: 'invalid-argument',
  });
});

test('deletion requires a recent sign-in', async () => {
  const player = await new TestServer().createPlayer('Striker');
  player.auth.token.auth_time -= 3600;
  await assertRefused(player.callAction('deleteAccount'), /password/);
});

test('deletion leaves the tag and avatar in no document, closed seasons included', async () => {
  const { server, home, away, score, callAsOwner } = await createReportedMatch();
  const imageId = await home.createImage();
  await home.callAction('setAvatar', { imageId });
  await away.callAction('confirmResult', score);
  await home.sendMessage(
    (await home.callAction('openConversation', { userId: away.id })).conversationId,
    'Hello',
  );
  await callAsOwner('closeSeason', { seasonNumber: 1, deadline: '2027-06-01' });
  await home.callAction('deleteAccount');

  const collections = await server.store.db.listCollections();
  const dump = JSON.stringify(
    await Promise.all(collections.map(({ id }) => server.findDocuments(id))),
  );
  assert.doesNotMatch(dump, new RegExp(`${home.gamerTag}|${imageId}`, 'i'));
});

test('a pending report of a deleted player still counts, as "Deleted player"', async () => {
  const { server, home, away, score, getTable } = await createReportedMatch();
  await home.callAction('deleteAccount');
  await away.callAction('confirmResult', score);
  assertFields((await getTable()).rows[0], {
    gamerTag: 'Deleted player',
    points: 3,
    isActive: false,
  });
  await assertInvariants(server);
});

test('deletion voids unplayed fixtures', async () => {
  const { home, getFixture } = await createBookedMatch();
  await home.callAction('deleteAccount');
  assert.equal((await getFixture()).status, 'void');
});

test('deletion removes follows, device tokens and availability', async () => {
  const {
    server,
    players: [other, player],
  } = await createDraft();
  await player.saveAvailability([]);
  await server.store.mergeFields('follows', 'outgoing', {
    followerId: player.id,
    followeeId: other.id,
  });
  await server.store.mergeFields('follows', 'incoming', {
    followerId: other.id,
    followeeId: player.id,
  });
  await server.store.mergeFields('deviceTokens', 'phone', { userId: player.id });
  await player.callAction('deleteAccount');
  const remaining = await Promise.all(
    ['follows', 'deviceTokens', 'availabilitySlots'].map((name) => server.findDocuments(name)),
  );
  assert.deepEqual(remaining.flat(), []);
});

test('deletion removes the Auth account', async () => {
  const { server, owner } = await createDraft();
  await server.auth.createUser({ uid: owner.id });
  await owner.callAction('deleteAccount');
  await assert.rejects(server.auth.getUser(owner.id), { code: 'auth/user-not-found' });
});

test('a deleted account cannot create a profile with its remaining token', async () => {
  const player = await new TestServer().createPlayer('Striker');
  await player.callAction('deleteAccount');
  await assertRefused(
    player.callAction('createProfile', { gamerTag: 'Again', timeZone: LONDON }),
    /deleted/,
  );
});

test('deletion frees the tag', async () => {
  const server = new TestServer();
  await (await server.createPlayer('Striker')).callAction('deleteAccount');
  const { id } = await server.createPlayer('Striker');
  assert.equal((await server.store.getDocument('gamerTags', 'striker')).userId, id);
});

test('a deleted owner is succeeded by an admin', async () => {
  const { owner, players, callAsOwner, getTournament } = await createActiveLeague({
    playerCount: 3,
  });
  await callAsOwner('setRole', { userId: players[2].id, role: 'admin' });
  await owner.callAction('deleteAccount');
  assertFields(await getTournament(), {
    ownerId: players[2].id,
    adminIds: [players[2].id],
    status: 'active',
  });
});

test('a tournament ends when its only member is deleted', async () => {
  const { owner, getTournament } = await createDraft({ playerCount: 1 });
  await owner.callAction('deleteAccount');
  assertFields(await getTournament(), { status: 'finished', memberIds: [] });
});
