import { createBookedMatch } from '../support/scenarios.js';
import { expect, test } from './support/fixtures.js';
import * as ui from './support/interactions.js';

test('an opponent sees the avatar, platform and in-game ID on the match', async ({
  server,
  openPlayerPage,
}) => {
  const { home, away, fixtureId } = await createBookedMatch({ server });
  const page = await openPlayerPage(home, '/profile');
  await ui.tapButton(page, 'Edit profile');
  await ui.choosePicture(page, 'Change picture');
  await ui.expectButton(page, 'Remove picture');
  await ui.fillFields(page, { Bio: 'Plays wide', 'In-game ID': 'wide_99' });
  await ui.tapRadio(page, 'Xbox');
  await ui.tapButton(page, 'Save profile');
  const awayPage = await openPlayerPage(away, `/fixtures/${fixtureId}`);
  await ui.expectText(awayPage, 'Xbox · wide_99');
  await expect(awayPage.locator('img[src*=thumbnail]')).toHaveJSProperty('naturalWidth', 320);
});

test('a followed player’s match appears on Home', async ({ server, openPlayerPage }) => {
  const { home } = await createBookedMatch({ server });
  const page = await openPlayerPage(await server.createPlayer('Spectator'), `/players/${home.id}`);
  await ui.tapButtons(page, 'Follow', 'Back');
  await ui.expectButton(page, /Scheduled.*Tue 12 Jan, 20:00/);
});

test('Watch opens the stream link that a player saved', async ({ server, openPlayerPage }) => {
  const { home, fixtureId } = await createBookedMatch({ server });
  const streamerPage = await openPlayerPage(home, '/settings');
  await ui.tapButton(streamerPage, /^Stream link/);
  await ui.fillFields(streamerPage, { Link: 'stream.example/home' });
  await ui.tapButton(streamerPage, 'Save link');

  const page = await openPlayerPage(
    await server.createPlayer('Spectator'),
    `/fixtures/${fixtureId}`,
  );
  await page
    .context()
    .route('https://stream.example/**', (route) => route.fulfill({ body: 'Stream' }));
  const [request] = await Promise.all([
    page.context().waitForEvent('request', (candidate) => candidate.isNavigationRequest()),
    ui.tapButton(page, `Watch ${home.gamerTag}`),
  ]);
  expect(request.url()).toBe('https://stream.example/home');
});

test('a player is unfollowed from the following list', async ({ server, openPlayerPage }) => {
  const [follower, followee] = [
    await server.createPlayer('Follower'),
    await server.createPlayer('Followee'),
  ];
  await follower.followPlayer(followee.id);
  const page = await openPlayerPage(follower, '/profile');
  await ui.tapButtons(page, '1 following', followee.gamerTag, 'Unfollow');
  await ui.expectButton(page, '0 followers');
});

test('an entry in the bell’s list opens its match', async ({ server, openPlayerPage }) => {
  const { home, fixtureId } = await createBookedMatch({ server });
  const page = await openPlayerPage(home);
  await ui.tapButtons(page, 'Notifications, unread', /^Match booked/);
  await expect(page).toHaveURL(`/fixtures/${fixtureId}`);
});

test('marking all as read clears the bell', async ({ server, openPlayerPage }) => {
  const page = await openPlayerPage((await createBookedMatch({ server })).home);
  await ui.tapButtons(page, 'Notifications, unread', 'Mark all as read', 'Back');
  await ui.expectButton(page, 'Notifications');
});

test('notification settings are saved', async ({ server, openPlayerPage }) => {
  const player = await server.createPlayer('Player');
  const page = await openPlayerPage(player, '/settings');
  await page.getByRole('switch', { name: 'Results' }).click();
  await ui.tapRadio(page, '60 min');
  await expect
    .poll(() => server.store.getDocument('notificationPrefs', player.id))
    .toMatchObject({ results: false, reminderMinutes: 60 });
});

test('a time zone is found by its accented city name', async ({ server, openPlayerPage }) => {
  const page = await openPlayerPage(await server.createPlayer('Player'), '/settings');
  await ui.tapButton(page, /^Time zone/);
  await ui.fillFields(page, { 'Search by city': 'são paulo' });
  await ui.tapButton(page, /Sao Paulo/);
  await ui.expectButton(page, 'Time zone America/Sao Paulo');
});
