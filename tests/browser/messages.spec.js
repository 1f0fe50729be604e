import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import { createDraft } from '../support/scenarios.js';
import { expect, test } from './support/fixtures.js';
import * as ui from './support/interactions.js';

async function createConversation(server) {
  const [viewer, partner] = [
    await server.createPlayer('Viewer'),
    await server.createPlayer('Partner'),
  ];
  const { conversationId } = await viewer.callAction('openConversation', { userId: partner.id });
  return { viewer, partner, conversationId, path: `/conversations/${conversationId}` };
}

test('a player is found without accents and messaged', async ({ server, openPlayerPage }) => {
  const recipient = await server.createPlayer('José');
  const page = await openPlayerPage(await server.createPlayer('Sender'), '/messages');
  await ui.tapButton(page, 'New message');
  await ui.fillFields(page, { 'Search by gamer tag': recipient.gamerTag.replace('José', ' JOSE') });
  await ui.tapButton(page, `Message ${recipient.gamerTag}`);
  await page.getByRole('textbox', { name: 'Message' }).fill('<b>Hola</b>');
  await page.keyboard.press('Enter');
  await ui.expectButton(await openPlayerPage(recipient, '/messages'), /1 unread, <b>Hola<\/b>/);
});

test('the tab badge counts unread messages until the thread is opened', async ({
  server,
  openPlayerPage,
}) => {
  const { viewer, partner, conversationId } = await createConversation(server);
  for (const body of ['one', 'two', 'three']) await partner.sendMessage(conversationId, body);
  const page = await openPlayerPage(viewer);
  await ui.tapTab(page, 'Messages, 3 unread');
  await ui.tapButton(page, /3 unread/);
  await ui.expectButton(page, /^one/);
  await expect
    .poll(() => server.store.getDocument('unreadCounts', viewer.id))
    .toHaveProperty('byConversation', {});
  await ui.tapButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Messages', exact: true })).toBeVisible();
});

test('a thread pages back through its history', async ({ server, openPlayerPage }) => {
  const { viewer, partner, conversationId, path } = await createConversation(server);
  for (const index of range(30)) await partner.sendMessage(conversationId, `Line ${index}.`);
  const page = await openPlayerPage(viewer, path);
  await ui.findText(page, 'Line 29.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(ui.findText(page, 'Line 0.')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('queued messages survive a restart and arrive once, in order', async ({
  server,
  openPlayerPage,
}) => {
  const { viewer, path } = await createConversation(server);
  const page = await openPlayerPage(viewer, path);
  await ui.expectText(page, 'No messages yet');
  await page.context().setOffline(true);
  for (const number of range(1, 11)) await ui.sendMessage(page, String(number));
  await ui.restartWithoutBackend(page);
  await expect(page.getByText('Pending')).toHaveCount(10);
  await ui.restoreBackend(page);
  await ui.sendMessage(page, '11');
  await ui.expectButton(page, /^11 \d\d:\d\d$/);
  await expect(page.getByText('Pending')).toHaveCount(0);
  const messages = sortBy(await server.findDocuments(`${path.slice(1)}/messages`), 'createdAt');
  expect(messages.map(({ body }) => Number(body))).toEqual(range(1, 12));
});

test('a message whose response was lost counts as delivered', async ({
  server,
  openPlayerPage,
}) => {
  const { viewer, path } = await createConversation(server);
  const page = await openPlayerPage(viewer, path);
  await ui.expectText(page, 'No messages yet');
  // Without the listener, only the resend can discover that the message arrived.
  await page.route('**/Listen/**', (route) => route.abort());
  await page.reload();
  await page.route('**/documents:commit*', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await ui.sendMessage(page, 'Once');
  await ui.expectButton(page, /^Once \d\d:\d\d$/);
  expect(await server.findDocuments(`${path.slice(1)}/messages`)).toHaveLength(1);
});

test('a message to a player who blocked the sender fails without holding up the next', async ({
  server,
  openPlayerPage,
}) => {
  const { viewer, partner, path } = await createConversation(server);
  const partnerPage = await openPlayerPage(partner, `/players/${viewer.id}`);
  await ui.tapButtons(partnerPage, 'Block or report', /^Block Stops/);
  await expect.poll(() => server.findDocuments('blocks')).toHaveLength(1);
  const page = await openPlayerPage(viewer, path);
  await ui.sendMessage(page, 'Refused');
  await ui.expectButton(page, /^Refused Failed/);

  await partnerPage.goto('/settings/blocked');
  await ui.tapButton(partnerPage, 'Unblock');
  await ui.expectText(partnerPage, 'Nobody is blocked');
  await ui.sendMessage(page, 'Accepted');
  await ui.expectButton(page, /^Accepted \d\d:\d\d$/);
});

test('an admin deletes a reported chat message', async ({ server, openPlayerPage }) => {
  const {
    players: [owner, author, reporter],
    tournamentId,
  } = await createDraft({ server, playerCount: 3 });
  await author.sendMessage(tournamentId, 'Something rude');
  const page = await openPlayerPage(reporter, `/tournaments/${tournamentId}`);
  await ui.tapTab(page, 'Chat');
  await ui.tapButtons(page, /Something rude/, 'Report message');
  await ui.fillFields(page, { 'What’s wrong?': 'Abuse' });
  await ui.tapButton(page, 'Send report');
  await ui.tapButtons(
    await openPlayerPage(owner, `/tournaments/${tournamentId}/attention`),
    'Delete message',
    'Confirm',
  );
  await ui.expectText(page, 'Message deleted');
});

test('a conversation started offline is created when its message is sent', async ({
  server,
  openPlayerPage,
}) => {
  const recipient = await server.createPlayer('Recipient');
  const page = await openPlayerPage(
    await server.createPlayer('Sender'),
    `/players/${recipient.id}`,
  );
  await ui.expectButton(page, 'Message');
  await page.context().setOffline(true);
  await ui.expectText(page, /^Offline$/);
  await ui.tapButton(page, 'Message');
  await ui.sendMessage(page, 'First');
  await page.context().setOffline(false);
  await ui.expectButton(page, /^First \d\d:\d\d$/);
});

test('a typed message survives a change of tab', async ({ server, openPlayerPage }) => {
  const { owner, tournamentId } = await createDraft({ server, playerCount: 1 });
  const page = await openPlayerPage(owner, `/tournaments/${tournamentId}`);
  await ui.tapTab(page, 'Chat');
  await ui.fillFields(page, { Message: 'Half typed' });
  for (const tab of ['Table', 'Chat']) await ui.tapTab(page, tab);
  await expect(ui.findField(page, 'Message')).toHaveValue('Half typed');
});
