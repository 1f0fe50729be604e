import { createSlots, drawScreenshot } from '../../dev/demo/sampleData.js';
import { THURSDAY } from '../support/defaults.js';
import {
  createActiveLeague,
  createBookedMatch,
  createReportedMatch,
} from '../support/scenarios.js';
import { expect, test } from './support/fixtures.js';
import * as ui from './support/interactions.js';

async function openForBothPlayers(openPlayerPage, { home, away, fixtureId }) {
  return [
    await openPlayerPage(home, `/fixtures/${fixtureId}`),
    await openPlayerPage(away, `/fixtures/${fixtureId}`),
  ];
}

test('an invalid report names each problem and keeps the input', async ({
  server,
  openPlayerPage,
}) => {
  const match = await createBookedMatch({ server });
  const page = await openPlayerPage(match.home, `/fixtures/${match.fixtureId}/report`);
  await ui.fillScore(page, match, '31', '1');
  await ui.choosePicture(page, 'Add screenshot', Buffer.from('not a picture'));
  await ui.tapButton(page, 'Send report');
  await expect(page.getByRole('alert')).toHaveText([
    /from 0 to 30/,
    /JPEG or PNG/,
    /Attach 1 to 3/,
  ]);
  await expect(ui.findField(page, `Goals for ${match.home.gamerTag}`)).toHaveValue('31');
});

test('a screenshot opens in the full-screen viewer', async ({ server, openPlayerPage }) => {
  const { away, fixtureId } = await createReportedMatch({ server });
  const page = await openPlayerPage(away, `/fixtures/${fixtureId}`);
  await ui.tapButton(page, /^Screenshot from/);
  await expect(page.getByRole('dialog').getByRole('img')).toHaveJSProperty('naturalWidth', 960);
});

test('a reused screenshot is pointed out to the opponent', async ({ server, openPlayerPage }) => {
  const { home, away, score, findFixture } = await createBookedMatch({ server, legs: 2 });
  const returnLeg = await findFixture(home, away, { leg: 2 });
  for (const fixtureId of [score.fixtureId, returnLeg.id]) {
    await home.callAction('reportResult', {
      ...score,
      fixtureId,
      imageIds: [await home.saveImage(await drawScreenshot('Reused'))],
    });
  }
  await ui.expectText(
    await openPlayerPage(away, `/fixtures/${returnLeg.id}`),
    'Screenshot used before',
  );
});

test('a withdrawn report reopens the match for the opponent', async ({
  server,
  openPlayerPage,
}) => {
  const [homePage, awayPage] = await openForBothPlayers(
    openPlayerPage,
    await createReportedMatch({ server }),
  );
  await ui.tapButtons(homePage, 'Withdraw report', 'Withdraw');
  await ui.expectButton(awayPage, 'Report result');
});

test('a blocked match says why, and its suggestion books when accepted', async ({
  server,
  openPlayerPage,
}) => {
  const players = [
    await server.createPlayer('London'),
    await server.createPlayer('NewYork', 'America/New_York'),
  ];
  await players[0].saveAvailability(createSlots([THURSDAY], 19, 21));
  await players[1].saveAvailability(createSlots([THURSDAY], 16, 18));
  await createActiveLeague({ server, players, deadline: '2027-02-28' });
  const [page, opponentPage] = [await openPlayerPage(players[0]), await openPlayerPage(players[1])];
  await ui.tapButton(page, /Find a time/);
  await ui.expectText(page, `You and ${players[1].gamerTag} are never free together`);
  await ui.expectText(page, 'stay on 30 min longer on Thursday');
  await ui.tapButton(page, 'Propose Thu 14 Jan, 21:00');
  await ui.tapButton(opponentPage, /Proposed: Thu 14 Jan, 16:00/);
  await expect(opponentPage.getByRole('main')).toContainText(/Thu 14 Jan, 21:00.*London time/);
  await ui.tapButton(opponentPage, 'Accept');
  await ui.expectText(page, 'accepted Thu 14 Jan, 21:00');
});

test('a counter-proposal moves the match once it is accepted', async ({
  server,
  openPlayerPage,
}) => {
  const [homePage, awayPage] = await openForBothPlayers(
    openPlayerPage,
    await createBookedMatch({ server }),
  );
  await ui.tapButtons(homePage, 'Change the time', 'Send proposal');
  await ui.tapButtons(awayPage, 'Suggest another time', 'Increase Hour', 'Send proposal');
  await ui.tapButton(homePage, 'Accept');
  await ui.expectText(awayPage, 'accepted Mon 11 Jan, 21:00');
});

test('"play now" opens check-in once accepted', async ({ server, openPlayerPage }) => {
  const [homePage, awayPage] = await openForBothPlayers(
    openPlayerPage,
    await createBookedMatch({ server }),
  );
  await ui.tapButtons(homePage, 'Change the time', 'Ask to play now');
  await ui.tapButton(awayPage, 'Accept');
  await ui.expectButton(homePage, 'I’m here');
});

test('a no-show becomes a marked walkover', async ({ server, openPlayerPage }) => {
  const match = await createBookedMatch({ server });
  await server.runDueWork('2027-01-12T20:00:00Z');
  const [homePage, awayPage] = await openForBothPlayers(openPlayerPage, match);
  await ui.tapButton(homePage, 'I’m here');
  await ui.expectText(homePage, 'you can claim a walkover in');
  await server.runDueWork('2027-01-12T20:16:00Z');
  await homePage.clock.setSystemTime(server.now);
  await ui.tapButtons(homePage, 'Claim walkover', 'Send claim');
  await ui.tapButtons(awayPage, 'Confirm 3–0', 'See the table');
  await ui.expectText(awayPage, 'Wins by 3–0 walkover');
});

test('a concession is a walkover for the opponent', async ({ server, openPlayerPage }) => {
  const [homePage, awayPage] = await openForBothPlayers(
    openPlayerPage,
    await createBookedMatch({ server }),
  );
  await ui.tapButtons(homePage, 'More options', 'Concede', 'Concede the match');
  await ui.expectText(awayPage, /^Walkover$/);
});

test('a declined proposal is recorded for the proposer', async ({ server, openPlayerPage }) => {
  const [homePage, awayPage] = await openForBothPlayers(
    openPlayerPage,
    await createBookedMatch({ server }),
  );
  await ui.tapButtons(homePage, 'Change the time', 'Send proposal');
  await ui.tapButton(awayPage, 'Decline');
  await ui.expectText(homePage, 'declined a proposed time');
});

test('an open proposal does not hide check-in', async ({ server, openPlayerPage }) => {
  const { home, away, fixtureId } = await createBookedMatch({ server });
  await server.runDueWork('2027-01-12T19:50:00Z');
  await home.callAction('proposeTime', { fixtureId, kickOff: '2027-01-13T20:00:00Z' });
  await ui.expectButton(await openPlayerPage(away, `/fixtures/${fixtureId}`), 'I’m here');
});

test('a player removes the screenshot of a withdrawn report', async ({
  server,
  openPlayerPage,
}) => {
  const { home, fixtureId } = await createReportedMatch({ server });
  const page = await openPlayerPage(home, `/fixtures/${fixtureId}`);
  await ui.tapButtons(page, 'Withdraw report', 'Withdraw');
  await ui.tapButtons(page, /^Remove the screenshot/, 'Remove screenshot');
  await ui.expectText(page, `Removed by ${home.gamerTag}`);
});
