import { AxeBuilder } from '@axe-core/playwright';
import { fillRoute, SIGNED_IN_ROUTES, SIGNED_OUT_ROUTES } from '../support/routes.js';
import { expect, test } from './support/fixtures.js';
import * as ui from './support/interactions.js';
import { createLongNameScenario } from './support/routeScenario.js';

async function expectNoSeriousViolations(page, screenName) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  expect
    .soft(
      serious.map(
        ({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`,
      ),
      screenName,
    )
    .toEqual([]);
}

test('axe finds no serious fault on a signed-out route', async ({ openPlayerPage }) => {
  const page = await openPlayerPage();
  for (const route of SIGNED_OUT_ROUTES) {
    await page.goto(route);
    await expectNoSeriousViolations(page, route);
  }
});

test('axe finds no serious fault on the gamer tag form', async ({ server, openPlayerPage }) => {
  const player = await server.createPlayer('Unnamed');
  await server.store.deleteDocument('users', player.id);
  const page = await openPlayerPage(player);
  await ui.expectButton(page, 'Continue');
  await expectNoSeriousViolations(page, '/choose-gamer-tag');
});

test('axe finds no serious fault on a signed-in route', async ({ server, openPlayerPage }) => {
  test.slow();
  const { viewer, getRouteParams } = await createLongNameScenario(server);
  const page = await openPlayerPage(viewer);
  for (const route of SIGNED_IN_ROUTES) {
    await page.goto(fillRoute(route, getRouteParams(route)));
    await expectNoSeriousViolations(page, route);
  }
});

test('axe finds no serious fault on a tournament’s tabs or in a sheet', async ({
  server,
  openPlayerPage,
}) => {
  const { viewer, getRouteParams } = await createLongNameScenario(server);
  const page = await openPlayerPage(viewer, `/tournaments/${getRouteParams('').tournamentId}`);
  for (const tab of ['Fixtures', 'Chat', 'Members', 'Settings']) {
    await ui.tapTab(page, tab);
    await expectNoSeriousViolations(page, tab);
  }
  await ui.tapButtons(page, /Edit tournament/, /Season deadline/);
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectNoSeriousViolations(page, 'Date sheet');
});
