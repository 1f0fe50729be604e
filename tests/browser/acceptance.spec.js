import { createSlots } from '../../dev/demo/sampleData.js';
import { TUESDAY } from '../support/defaults.js';
import {
  createActiveLeague,
  createBookedMatch,
  createDraft,
  createReportedMatch,
  TUESDAY_EVENING,
} from '../support/scenarios.js';
import { createLogin, expect, test } from './support/fixtures.js';
import * as ui from './support/interactions.js';

test('1. a taken gamer tag is an inline error', async ({ server, openPlayerPage }) => {
  const { gamerTag } = await server.createPlayer('Taken');
  const page = await openPlayerPage(null, '/');
  await ui.tapButton(page, 'Create account');
  await ui.submitSignUp(page, { ...createLogin('Second'), gamerTag: gamerTag.toUpperCase() });
  await expect(page.getByRole('alert')).toHaveText('Gamer tag taken');
  await ui.expectButton(page, 'Sign up');
});

test('2. a new tournament has a green header, a code and its owner', async ({
  server,
  openPlayerPage,
}) => {
  const owner = await server.createPlayer('Owner');
  const page = await openPlayerPage(owner);
  await ui.tapButton(page, 'Create');
  await ui.fillFields(page, { Name: 'Friday League', Game: 'Test Football' });
  await ui.tapRadio(page, 'Red');
  await ui.tapRadio(page, 'Green');
  await ui.tapButton(page, 'Create tournament');
  await ui.expectButton(page, /^Copy join code [A-Z0-9]{6}$/);
  await expect(page.getByRole('banner')).toHaveCSS('background-color', 'rgb(21, 128, 61)');
  await ui.tapTab(page, 'Members');
  await ui.expectButton(page, `${owner.gamerTag} Owner`);
});

test('3. a lowercase code adds the player to the table and the members', async ({
  server,
  openPlayerPage,
}) => {
  const { code } = await createDraft({ server, playerCount: 1 });
  const joiner = await server.createPlayer('Joiner');
  const page = await openPlayerPage(joiner);
  await ui.joinWithCode(page, code.toLowerCase());
  await ui.expectButton(page, new RegExp(`${joiner.gamerTag}, 0 points`));
  await ui.tapTab(page, 'Members');
  await ui.expectButton(page, `${joiner.gamerTag} Player`);
});

test('4. a fifth player is told the tournament is full', async ({ server, openPlayerPage }) => {
  const { code } = await createDraft({ server, playerCount: 4 });
  const page = await openPlayerPage(await server.createPlayer('Fifth'));
  await ui.joinWithCode(page, code);
  await ui.expectText(page, 'tournament full');
});

test('5. shared availability books the match and notifies both players', async ({
  server,
  openPlayerPage,
}) => {
  const { players } = await createActiveLeague({ server });
  const pages = [await openPlayerPage(players[0]), await openPlayerPage(players[1])];
  for (const page of pages) {
    await ui.tapTab(page, 'Availability');
    for (const slot of ['Tuesday 20:00', 'Tuesday 20:30']) await ui.findCheckbox(page, slot).tap();
    await ui.tapButton(page, 'Save');
  }
  await Promise.all(
    pages.map((page) =>
      expect(page.getByRole('status')).toContainText(/Match booked.*Tue 12 Jan, 20:00/),
    ),
  );
  await ui.tapTab(pages[0], 'Home');
  await ui.expectButton(pages[0], /Scheduled.*Tue 12 Jan, 20:00/);
});

test('6. a removed slot is used by neither league', async ({ server, openPlayerPage }) => {
  const first = await createActiveLeague({ server });
  const second = await createActiveLeague({
    server,
    players: [first.owner, await server.createPlayer('Other')],
  });
  await first.owner.saveAvailability(TUESDAY_EVENING);
  const page = await openPlayerPage(first.owner, '/availability');
  await ui.findCheckbox(page, 'Tuesday 20:00').tap();
  await ui.tapButton(page, 'Save');
  await ui.expectText(page, 'Saved');
  for (const league of [first, second])
    await league.players[1].saveAvailability(createSlots([TUESDAY], 20, 21));
  await ui.tapTab(page, 'Home');
  await ui.expectButton(page, /Scheduled.*Tue 12 Jan, 20:30/);
  await ui.expectButton(page, /Scheduled.*Tue 19 Jan, 20:30/);
});

test('7. a confirmed 3–1 reaches both tables without a refresh', async ({
  server,
  openPlayerPage,
}) => {
  const match = await createBookedMatch({ server });
  const homePage = await openPlayerPage(match.home);
  const awayPage = await openPlayerPage(match.away);
  await ui.tapButtons(homePage, /Scheduled/, 'Report result');
  await ui.fillScore(homePage, match, '3', '1');
  await ui.choosePicture(homePage, 'Add screenshot');
  await ui.expectButton(homePage, 'Remove screenshot 1');
  await ui.tapButtons(homePage, 'Send report', 'See the table');
  await ui.tapButtons(awayPage, /Review$/, 'Confirm 3–1', 'See the table');
  for (const page of [homePage, awayPage]) {
    await ui.expectButton(
      page,
      new RegExp(
        `^1. ${match.home.gamerTag}, 3 points, played 1, won 1.*difference \\+2, form Won`,
      ),
    );
  }
});

test('8. only an admin sees the controls for a disputed result', async ({
  server,
  openPlayerPage,
}) => {
  const { owner, away, fixtureId } = await createReportedMatch({ server });
  const awayPage = await openPlayerPage(away, `/fixtures/${fixtureId}`);
  await ui.tapButton(awayPage, 'Dispute');
  await ui.fillFields(awayPage, { 'What’s wrong?': 'It was a draw' });
  await ui.tapButton(awayPage, 'Send dispute');
  await ui.expectText(awayPage, /^Disputed$/);
  await expect(ui.findButton(awayPage, /Resolve dispute|Admin controls/)).toBeHidden();
  await ui.expectButton(await openPlayerPage(owner, `/fixtures/${fixtureId}`), 'Resolve dispute');
});

test('9. an untouched report is confirmed after 48 hours', async ({ server, openPlayerPage }) => {
  const { home, tournamentId } = await createReportedMatch({ server });
  const page = await openPlayerPage(home, `/tournaments/${tournamentId}`);
  await ui.expectButton(page, new RegExp(`${home.gamerTag}, 0 points`));
  await server.runDueWork('2027-01-13T12:05:00Z');
  await ui.expectButton(page, new RegExp(`${home.gamerTag}, 3 points`));
  await ui.tapTab(page, 'Fixtures');
  await ui.expectButton(page, /Confirmed.*3–1/);
});

test('10. closing the season promotes and relegates', async ({ server, openPlayerPage }) => {
  const { owner, players, tournamentId, setWinner } = await createActiveLeague({
    server,
    playerCount: 6,
    divisionCount: 2,
  });
  await setWinner(players[1], players[2]);
  await setWinner(players[4], players[5]);
  const page = await openPlayerPage(owner, `/tournaments/${tournamentId}`);
  await ui.tapTab(page, 'Settings');
  await ui.tapButton(page, /Close season 1/);
  await ui.expectText(page, 'Up to Division 1');
  await ui.tapButton(page, 'Close and start season 2');
  await ui.tapTab(page, 'Members');
  await ui.expectButton(
    page.getByRole('group', { name: 'Division 1' }),
    `${players[1].gamerTag} Player`,
  );
  await ui.expectButton(
    page.getByRole('group', { name: 'Division 2' }),
    `${players[5].gamerTag} Player`,
  );
});

test('11. a message sent offline is pending, then delivered once', async ({
  server,
  openPlayerPage,
}) => {
  const [sender, recipient] = [
    await server.createPlayer('Sender'),
    await server.createPlayer('Recipient'),
  ];
  const { conversationId } = await sender.callAction('openConversation', { userId: recipient.id });
  const page = await openPlayerPage(sender, `/conversations/${conversationId}`);
  await ui.expectText(page, 'No messages yet');
  await page.context().setOffline(true);
  await ui.sendMessage(page, 'Running late');
  await ui.expectButton(page, 'Running late Pending');
  await page.context().setOffline(false);
  await ui.expectButton(page, /^Running late \d\d:\d\d$/);
  expect(await server.findDocuments(`conversations/${conversationId}/messages`)).toHaveLength(1);
});

test('12. head-to-head sums to the two confirmed meetings', async ({ server, openPlayerPage }) => {
  const {
    players: [viewer, opponent],
    setWinner,
  } = await createActiveLeague({ server, legs: 2 });
  await setWinner(viewer, opponent, { leg: 1 });
  await setWinner(opponent, viewer, { leg: 2 });
  const page = await openPlayerPage(viewer, `/players/${opponent.id}`);
  for (const label of ['Your wins: 1', 'Draws: 0', 'Your losses: 1'])
    await expect(page.getByLabel(label)).toBeVisible();
});
