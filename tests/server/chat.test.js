import assert from 'node:assert/strict';
import { test } from 'node:test';
import { handleMessageCreate } from '../../functions/chat/conversations.js';
import { assertFields, assertRefused } from '../support/assertions.js';
import { createDraft } from '../support/scenarios.js';

async function createConversation() {
  const league = await createDraft({ playerCount: 3 });
  const {
    server,
    players: [, sender, recipient],
  } = league;
  const { conversationId } = await sender.callAction('openConversation', { userId: recipient.id });
  const getUnreadCount = async ({ id }) =>
    (await server.store.getDocument('unreadCounts', id))?.byConversation[conversationId] ?? 0;
  const getMessage = (message) =>
    server.store.getDocument(`conversations/${message.conversationId}/messages`, message.messageId);
  return { ...league, sender, recipient, conversationId, getUnreadCount, getMessage };
}

async function createModerator(server) {
  const moderator = await server.createPlayer('Moderator');
  await server.store.mergeFields('moderators', moderator.id, {});
  return moderator;
}

test('both players open the same conversation', async () => {
  const { sender, recipient, conversationId } = await createConversation();
  assert.deepEqual(await recipient.callAction('openConversation', { userId: sender.id }), {
    conversationId,
  });
});

test('a blocked player cannot open a conversation', async () => {
  const { server, owner, sender } = await createConversation();
  await server.store.mergeFields('blocks', `${owner.id}_${sender.id}`, {});
  await assertRefused(sender.callAction('openConversation', { userId: owner.id }), {
    code: 'permission-denied',
  });
});

test('unread counts are exact when triggers repeat, overlap and arrive out of order', async () => {
  const { server, sender, recipient, conversationId, getUnreadCount } = await createConversation();
  const messages = [];
  for (const body of ['one', 'two', 'three'])
    messages.unshift(await sender.writeMessage(conversationId, body));
  await Promise.all(
    [...messages, ...messages].map((message) => handleMessageCreate(server, message)),
  );
  assert.deepEqual([await getUnreadCount(recipient), await getUnreadCount(sender)], [3, 0]);
});

test('a message newer than the read marker stays unread', async () => {
  const { sender, recipient, conversationId, getUnreadCount } = await createConversation();
  const first = await sender.sendMessage(conversationId, 'one');
  await sender.sendMessage(conversationId, 'two');
  await recipient.callAction('markConversationRead', first);
  assert.equal(await getUnreadCount(recipient), 1);
});

test('a repeated message trigger sends no second push', async () => {
  const { server, sender, recipient, conversationId } = await createConversation();
  const message = await sender.writeMessage(conversationId, 'Hello');
  for (let delivery = 0; delivery < 2; delivery += 1) {
    await handleMessageCreate(server, message);
    await server.runDueWork();
  }
  assert.deepEqual(
    recipient.listPushes('message').map((push) => push.body),
    ['Hello'],
  );
});

test('a deleted message leaves its text in no message, preview or alert', async () => {
  const { server, sender, conversationId, getMessage } = await createConversation();
  const message = await sender.sendMessage(conversationId, 'Regrettable');
  await sender.callAction('deleteMessage', message);
  const documents = await Promise.all([
    getMessage(message),
    server.findDocuments('conversations'),
    server.findDocuments('alerts'),
  ]);
  assert.doesNotMatch(JSON.stringify(documents), /Regrettable/);
});

test('a member cannot delete another member’s message', async () => {
  const { sender, recipient, tournamentId } = await createConversation();
  await assertRefused(
    recipient.callAction('deleteMessage', await sender.sendMessage(tournamentId, 'Hello')),
    { code: 'permission-denied' },
  );
});

test('an admin can delete any message in the tournament’s chat', async () => {
  const { owner, sender, tournamentId, getMessage } = await createConversation();
  const message = await sender.sendMessage(tournamentId, 'Rude');
  await owner.callAction('deleteMessage', message);
  assertFields(await getMessage(message), { body: '', isDeleted: true });
});

test('a report on a tournament message reaches its admins', async () => {
  const { server, owner, sender, recipient, tournamentId } = await createConversation();
  await recipient.callAction('reportMessage', {
    ...(await sender.sendMessage(tournamentId, 'Rude')),
    reason: 'Abuse',
  });
  await server.runDueWork();
  assert.equal(owner.listPushes('moderation').length, 1);
});

test('a report on an admin’s message reaches the moderators instead', async () => {
  const { server, owner, recipient, tournamentId } = await createConversation();
  const moderator = await createModerator(server);
  await recipient.callAction('reportMessage', {
    ...(await owner.sendMessage(tournamentId, 'Rude')),
    reason: 'Abuse',
  });
  await server.runDueWork();
  assert.deepEqual(
    [moderator, owner].map((player) => player.listPushes('moderation').length),
    [1, 0],
  );
});

test('a moderator can remove a reported direct message', async () => {
  const { server, sender, recipient, conversationId, getMessage } = await createConversation();
  const message = await sender.sendMessage(conversationId, 'Rude');
  await recipient.callAction('reportMessage', { ...message, reason: 'Abuse' });
  const [{ id: reportId }] = await server.findDocuments('abuseReports');
  await (
    await createModerator(server)
  ).callAction('resolveAbuseReport', { reportId, outcome: 'remove' });
  assert.equal((await getMessage(message)).isDeleted, true);
});

test('a suspended account is refused at once', async () => {
  const { server, sender, recipient } = await createConversation();
  await recipient.callAction('reportProfile', { userId: sender.id, reason: 'Impersonation' });
  const [{ id: reportId }] = await server.findDocuments('abuseReports');
  await (
    await createModerator(server)
  ).callAction('resolveAbuseReport', { reportId, outcome: 'suspend' });
  await assertRefused(sender.callAction('openConversation', { userId: recipient.id }), /suspended/);
});

test('a suspended owner’s tournament passes to a member, who is told', async () => {
  const {
    server,
    players: [owner, member],
    getTournament,
  } = await createDraft();
  await member.callAction('reportProfile', { userId: owner.id, reason: 'Impersonation' });
  const [{ id: reportId }] = await server.findDocuments('abuseReports');
  const moderator = await createModerator(server);
  await moderator.callAction('resolveAbuseReport', { reportId, outcome: 'suspend' });
  await server.runDueWork();
  assertFields(await getTournament(), { ownerId: member.id, memberIds: [member.id] });
  assert.equal(member.listPushes('tournament').at(-1).body, 'You’re now the owner.');
});

test('a report passes to the moderators when its subject becomes an admin', async () => {
  const { server, sender, recipient, tournamentId, callAsOwner } = await createConversation();
  await recipient.callAction('reportMessage', {
    ...(await sender.sendMessage(tournamentId, 'Rude')),
    reason: 'Abuse',
  });
  await callAsOwner('setRole', { userId: sender.id, role: 'admin' });
  await server.runDueWork();
  assert.equal((await server.findDocuments('abuseReports'))[0].tournamentId, null);
});

test('crossed messages each send their push', async () => {
  const { server, sender, recipient, conversationId } = await createConversation();
  await sender.sendMessage(conversationId, 'Ready?');
  await recipient.sendMessage(conversationId, 'Hello');
  await server.runDueWork();
  assert.deepEqual(
    [recipient, sender].flatMap((player) => player.listPushes('message').map(({ body }) => body)),
    ['Ready?', 'Hello'],
  );
});

test('a deleted message is not unread', async () => {
  const { sender, recipient, conversationId, getUnreadCount } = await createConversation();
  await sender.sendMessage(conversationId, 'Kept');
  await sender.callAction('deleteMessage', await sender.sendMessage(conversationId, 'Deleted'));
  assert.equal(await getUnreadCount(recipient), 1);
});
