import { createBookedMatch, createDraft } from '../support/scenarios.js';
import { expect, test } from './support/fixtures.js';
import * as ui from './support/interactions.js';

const SCREEN_OPENERS = {
  async openTable(page, { tournamentId, home }) {
    await page.goto(`/tournaments/${tournamentId}`);
    await ui.expectButton(page, new RegExp(`${home.gamerTag}, 0 points`));
  },
  async openSchedule(page) {
    await page.goto('/schedule');
    await ui.expectButton(page, /Tue 12 Jan, 20:00/);
  },
  async openThread(page, { tournamentId }) {
    await page.goto(`/tournaments/${tournamentId}`);
    await ui.tapTab(page, 'Chat');
    await ui.expectText(page, 'See you Tuesday');
  },
};

for (const [name, openScreen] of Object.entries(SCREEN_OPENERS)) {
  test(`${name} shows the last data after repeated cold starts with no connection`, async ({
    server,
    openPlayerPage,
  }) => {
    const match = await createBookedMatch({ server });
    await match.away.sendMessage(match.tournamentId, 'See you Tuesday');
    const page = await openPlayerPage(match.home);
    await openScreen(page, match);
    await ui.restartWithoutBackend(page);
    for (let startCount = 0; startCount < 2; startCount += 1) {
      await openScreen(page, match);
      await ui.expectText(page, /^Offline$/);
    }
  });
}

test('saving availability is disabled offline and enabled on reconnection', async ({
  server,
  openPlayerPage,
}) => {
  const page = await openPlayerPage(await server.createPlayer('Painter'), '/availability');
  await ui.findCheckbox(page, 'Weekday evenings').click();
  await page.context().setOffline(true);
  await ui.expectText(page, 'You need a connection to save.');
  await expect(ui.findButton(page, 'Save')).toBeDisabled();
  await page.context().setOffline(false);
  await expect(ui.findButton(page, 'Save')).toBeEnabled();
});

test('a match listed on Home opens offline', async ({ server, openPlayerPage }) => {
  const page = await openPlayerPage((await createBookedMatch({ server })).home);
  await ui.expectButton(page, /Test League Scheduled/);
  await ui.restartWithoutBackend(page);
  await ui.tapButton(page, /Test League Scheduled/);
  await ui.expectText(page, 'Booked for Tue 12 Jan, 20:00');
});

test('reporting is disabled offline', async ({ server, openPlayerPage }) => {
  const { home, fixtureId } = await createBookedMatch({ server });
  const page = await openPlayerPage(home, `/fixtures/${fixtureId}/report`);
  await ui.expectButton(page, 'Send report');
  await page.context().setOffline(true);
  await ui.expectText(page, 'You need a connection for this.');
  await expect(ui.findButton(page, 'Send report')).toBeDisabled();
});

test('a cold start on a network that never answers shows the last data', async ({
  server,
  openPlayerPage,
}) => {
  const page = await openPlayerPage((await createBookedMatch({ server })).home);
  await SCREEN_OPENERS.openSchedule(page);
  await ui.stallBackend(page);
  await SCREEN_OPENERS.openSchedule(page);
  await ui.expectText(page, /^Offline$/);
});

test('a session that opened from the last data goes live when the network answers', async ({
  server,
  openPlayerPage,
}) => {
  const player = await server.createPlayer('Player');
  const page = await openPlayerPage(player);
  await ui.expectText(page, 'No tournaments yet');
  const resumeBackend = await ui.stallBackend(page);
  await page.reload();
  await ui.expectText(page, /^Offline$/);
  await createDraft({ server, players: [player] });
  resumeBackend();
  await ui.expectButton(page, /Test League/);
  await expect(page.getByText(/^Offline$/)).toHaveCount(0);
});
