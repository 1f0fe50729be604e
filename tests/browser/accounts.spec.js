import { createDraft } from '../support/scenarios.js';
import { createLogin, expect, test } from './support/fixtures.js';
import * as ui from './support/interactions.js';

test('each sign-up field has its own error', async ({ openPlayerPage }) => {
  const page = await openPlayerPage(null, '/sign-up');
  await ui.submitSignUp(page, { gamerTag: 'x', email: 'nope', password: 'short' });
  await expect(page.getByRole('alert')).toHaveText([
    /3 to 20 characters/,
    /valid email/,
    /at least 8/,
  ]);
});

test('a sign-up that failed part-way can be sent again with the same email', async ({
  openPlayerPage,
}) => {
  const page = await openPlayerPage(null, '/sign-up');
  await page.route('**/api', (route) => route.abort());
  await ui.submitSignUp(page, createLogin('Retry'));
  await ui.expectText(page, 'Can’t reach Matchnight');
  await page.unrouteAll();
  await ui.tapButton(page, 'Sign up');
  await ui.expectText(page, 'No tournaments yet');
});

test('an account without a profile resumes at the gamer tag', async ({
  server,
  openPlayerPage,
}) => {
  const { email, password, gamerTag } = createLogin('Resume');
  await server.auth.createUser({ email, password });
  const page = await openPlayerPage(null, '/sign-in');
  await ui.fillFields(page, { Email: email, Password: password });
  await ui.tapButton(page, 'Sign in');
  await ui.fillFields(page, { 'Gamer tag': gamerTag });
  await ui.tapButton(page, 'Continue');
  await ui.expectText(page, 'No tournaments yet');
});

test('a sign-in survives a restart', async ({ server, openPlayerPage }) => {
  const page = await openPlayerPage(null, '/sign-in');
  await ui.signIn(page, await server.createPlayer('Player'));
  await page.reload();
  await ui.expectText(page, 'No tournaments yet');
});

test('a wrong password is a field error', async ({ server, openPlayerPage }) => {
  const { email } = await server.createPlayer('Player');
  const page = await openPlayerPage(null, '/sign-in');
  await ui.fillFields(page, { Email: email, Password: 'incorrect' });
  await ui.tapButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toHaveText('Wrong email or password.');
});

test('the return key moves from the email to the password', async ({ openPlayerPage }) => {
  const page = await openPlayerPage(null, '/sign-in');
  await ui.findField(page, 'Email').press('Enter');
  await expect(ui.findField(page, 'Password')).toBeFocused();
});

test('a password is masked until it is shown', async ({ openPlayerPage }) => {
  const page = await openPlayerPage(null, '/sign-up');
  await expect(ui.findField(page, 'Password')).toHaveJSProperty('type', 'password');
  await ui.tapButton(page, 'Show password');
  await expect(ui.findField(page, 'Password')).toHaveJSProperty('type', 'text');
});

test('a password reset is confirmed', async ({ server, openPlayerPage }) => {
  const { email } = await server.createPlayer('Player');
  const page = await openPlayerPage(null, '/sign-in');
  await ui.tapButton(page, 'Forgot your password?');
  await ui.expectButton(page, 'Send reset link');
  await ui.fillFields(page, { Email: email });
  await ui.tapButton(page, 'Send reset link');
  await ui.expectText(page, 'Check your inbox');
});

test('an invite link survives a restart and sign-up', async ({ server, openPlayerPage }) => {
  const { owner, tournamentId, code } = await createDraft({ server, playerCount: 1 });
  const ownerPage = await openPlayerPage(owner, `/tournaments/${tournamentId}`);
  await ui.tapButton(ownerPage, 'Invite');
  await expect.poll(() => ui.readClipboard(ownerPage)).toContain(`/invite/${code}`);
  const [link] = (await ui.readClipboard(ownerPage)).match(/http\S+/);

  const login = createLogin('Invited');
  const page = await openPlayerPage(null, link);
  await ui.expectText(page, 'You’ve been invited');
  await page.goto('/sign-up');
  await ui.submitSignUp(page, login);
  await ui.tapButton(page, 'Join tournament');
  await ui.expectButton(ownerPage, new RegExp(`${login.gamerTag}, 0 points`));
});

test('a second account on the same phone gets nothing of the first', async ({
  server,
  openPlayerPage,
}) => {
  const { owner, tournamentId } = await createDraft({ server, playerCount: 1 });
  const page = await openPlayerPage(owner);
  await ui.tapButton(page, /Test League/);
  await ui.tapTab(page, 'Chat');
  await page.context().setOffline(true);
  await ui.sendMessage(page, 'Private words');
  await ui.tapButton(page, 'Back');
  await ui.tapTab(page, 'Profile');
  await ui.tapButtons(page, 'Settings', /^Sign out/);
  await ui.expectText(page, '1 unsent message will be lost');
  await ui.tapButtons(page, 'Sign out of this phone', 'Sign in');
  await page.context().setOffline(false);
  await ui.signIn(page, await server.createPlayer('Second'));

  await ui.expectText(page, 'No tournaments yet');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    new RegExp(`${owner.id}|Private words|Test League`),
  );
  expect(await server.findDocuments(`conversations/${tournamentId}/messages`)).toEqual([]);
});

test('an account is deleted only after a password check', async ({ server, openPlayerPage }) => {
  const player = await server.createPlayer('Leaver');
  const page = await openPlayerPage(player, '/settings');
  await ui.tapButton(page, 'Delete account');
  await ui.fillFields(page, { Password: 'incorrect' });
  await ui.tapButton(page, 'Delete my account');
  await ui.expectText(page, 'Wrong email or password.');
  await ui.fillFields(page, { Password: player.password });
  await ui.tapButton(page, 'Delete my account');
  await ui.expectButton(page, 'Create account');
  expect(await server.store.getDocument('users', player.id)).toBeNull();
});

test('a suspended player is told, and can still reach account deletion', async ({
  server,
  openPlayerPage,
}) => {
  const player = await server.createPlayer('Suspended');
  const page = await openPlayerPage(player, '/schedule');
  await ui.expectText(page, 'No matches this week');
  await server.store.mergeFields('users', player.id, { isSuspended: true });
  await ui.expectText(page, 'This account is suspended');
  await ui.tapButton(page, 'Delete account');
  await ui.expectButton(page, 'Delete my account');
});
