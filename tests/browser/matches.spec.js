import { createSlots, drawScreenshot } from '../../dev/demo/sampleData.js';
import { THURSDAY } from '../support/defaults.js';
import {
  createActiveLeague,
  createBookedMatch,
  createReportedMatch,
} from '../support/scenarios.js';
import { expect, test } from './support/fixtures.js';
import * as ui from './support/interactions.js';

async function openForBothPlayers(openPhone, { home, away, fixtureId }) {
  return [
    await openPhone(home, `/fixtures/${fixtureId}`),
    await openPhone(away, `/fixtures/${fixtureId}`),
  ];
}

test('an invalid report names each problem and keeps the input', async ({ server, openPhone }) => {
  const match = await createBookedMatch({ server });
  const page = await openPhone(match.home, `/fixtures/${match.fixtureId}/report`);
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

test('a screenshot opens in the full-screen viewer', async ({ server, openPhone }) => {
  const { away, fixtureId } = await createReportedMatch({ server });
  const page = await openPhone(away, `/fixtures/${fixtureId}`);
  await ui.tapButton(page, /^Screenshot from/);
  await expect(page.getByRole('dialog').getByRole('img')).toHaveJSProperty('naturalWidth', 960);
});

test('a reused screenshot is pointed out to the opponent', async ({ server, openPhone }) => {
  const { home, away, score, findFixture } = await createBookedMatch({ server, legs: 2 });
  const returnLeg = await findFixture(home, away, { leg: 2 });
  for (const fixtureId of [score.fixtureId, returnLeg.id]) {
    await home.callAction('reportResult', {
      ...score,
      fixtureId,
      imageIds: [await home.saveImage(await drawScreenshot('Reused'))],
    });
  }
  await ui.expectText(await openPhone(away, `/fixtures/${returnLeg.id}`), 'Screenshot used before');
});

test('a withdrawn report reopens the match for the opponent', async ({ server, openPhone }) => {
  const [homePage, awayPage] = await openForBothPlayers(
    openPhone,
    await createReportedMatch({ server }),
  );
  await ui.tapButtons(homePage, 'Withdraw report', 'Withdraw');
  await ui.expectButton(awayPage, 'Report result');
});

test('a blocked match says why, and its suggestion books when accepted', async ({
  server,
  openPhone,
}) => {
  const players = [
    await server.createPlayer('London'),
    await server.createPlayer('NewYork', 'America/New_York'),
  ];
  await players[0].saveAvailability(createSlots([THURSDAY], 19, 21));
  await players[1].saveAvailability(createSlots([THURSDAY], 16, 18));
  await createActiveLeague({ server, players, deadline: '2027-02-28' });
  const [page, opponentPage] = [await openPhone(players[0]), await openPhone(players[1])];
  await ui.tapButton(page, /Find a time/);
  await ui.expectText(page, `You and ${players[1].gamerTag} are never free together`);
  await ui.expectText(page, 'stay on 30 min longer on Thursday');
  await ui.tapButton(page, 'Propose Thu 14 Jan, 21:00');
  await ui.tapButton(opponentPage, /Proposed: Thu 14 Jan, 16:00/);
  await expect(opponentPage.getByRole('main')).toContainText(/Thu 14 Jan, 21:00.*London time/);
  await ui.tapButton(opponentPage, 'Accept');
  await ui.expectText(page, 'accepted Thu 14 Jan, 21:00');
});

test('a counter-proposal moves the match once it is accepted', async ({ server, openPhone }) => {
  const [homePage, awayPage] = await openForBothPlayers(
    openPhone,
    await createBookedMatch({ server }),
  );
  await ui.tapButtons(homePage, 'Change the time', 'Send proposal');
  await ui.tapButtons(awayPage, 'Suggest another time', 'Increase Hour', 'Send proposal');
  await ui.tapButton(homePage, 'Accept');
  await ui.expectText(awayPage, 'accepted Mon 11 Jan, 21:00');
});

test('"play now" opens check-in once accepted', async ({ server, openPhone }) => {
  const [homePage, awayPage] = await openForBothPlayers(
    openPhone,
    await createBookedMatch({ server }),
  );
  await ui.tapButtons(homePage, 'Change the time', 'Ask to play now');
  await ui.tapButton(awayPage, 'Accept');
  await ui.expectButton(homePage, 'I’m here');
});

test('a no-show becomes a marked walkover', async ({ server, openPhone }) => {
  const match = await createBookedMatch({ server });
  await server.runDueWork('2027-01-12T20:00:00Z');
  const [homePage, awayPage] = await openForBothPlayers(openPhone, match);
  await ui.tapButton(homePage, 'I’m here');
  await ui.expectText(homePage, 'you can claim a walkover in');
  await server.runDueWork('2027-01-12T20:16:00Z');
  await homePage.clock.setSystemTime(server.now);
  await ui.tapButtons(homePage, 'Claim walkover', 'Send claim');
  await ui.tapButtons(awayPage, 'Confirm 3–0', 'See the table');
  await ui.expectText(awayPage, 'Includes 3–0 walkovers');
});

test('a concession is a walkover for the opponent', async ({ server, openPhone }) => {
  const [homePage, awayPage] = await openForBothPlayers(
    openPhone,
    await createBookedMatch({ server }),
  );
  await ui.tapButtons(homePage, 'More options', 'Concede', 'Concede the match');
  await ui.expectText(awayPage, /^Walkover$/);
});

test('the schedule shows upcoming and completed matches by week', async ({ server, openPhone }) => {
  const { home, owner, setWinner } = await createBookedMatch({ server });
  await setWinner(home, owner);
  const page = await openPhone(home, '/schedule');
  await expect(page.getByRole('main').getByRole('button')).toHaveText([/Confirmed/, /Scheduled/]);
  await ui.tapButton(page, 'Next week');
  await ui.expectText(page, 'No matches this week');
  await ui.tapButton(page, /Pick a week/);
  await ui.tapRadio(page, '13 Jan 2027');
  await ui.expectText(page, 'Tuesday 12 January');
});
