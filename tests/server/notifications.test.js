import assert from 'node:assert/strict';
import { test } from 'node:test';
import range from 'lodash/range.js';
import { handleDeviceTokenWrite } from '../../functions/push/deviceTokenTrigger.js';
import { createPushService } from '../../functions/push/pushService.js';
import { createBookedMatch, createReportedMatch } from '../support/scenarios.js';
import { TestServer } from '../support/testServer.js';

const savePrefs = (player, prefs) =>
  player.server.store.mergeFields('notificationPrefs', player.id, prefs);

/** Reports a result to a player with one device per key of `behaviours`, using the real PushService. */
async function createDevices(behaviours) {
  const { server, away } = await createReportedMatch();
  const attempts = [];
  const sendToDevice = async (token) => {
    attempts.push(token);
    if (behaviours[token] === 'failing') throw new Error('Injected channel failure');
    return behaviours[token];
  };
  server.push = createPushService({ store: server.store, channels: { ios: { sendToDevice } } });
  for (const token of Object.keys(behaviours))
    await server.store.mergeFields('deviceTokens', token, {
      userId: away.id,
      token,
      platform: 'ios',
    });
  return { server, attempts };
}

test('each player is reminded once, at their own lead time', async () => {
  const { server, home, away } = await createBookedMatch();
  await savePrefs(away, { reminderMinutes: 60 });
  const counts = [];
  for (const time of ['18:55', '19:00', '19:25', '19:30', '19:45']) {
    await server.runDueWork(`2027-01-12T${time}Z`);
    counts.push([home, away].map((player) => player.listPushes('reminder').length).join());
  }
  assert.deepEqual(counts, ['0,0', '0,1', '0,1', '1,1', '1,1']);
});

test('after a clock change, the reminder is due at 18:30Z and says 20:00', async () => {
  const server = Object.assign(new TestServer(), { now: Date.parse('2027-03-24T12:00Z') });
  const { home } = await createBookedMatch({ server });
  await server.runDueWork('2027-03-30T18:30Z');
  assert.deepEqual(
    home.listPushes('reminder').map((push) => push.body),
    ['Kick-off is Tue 30 Mar, 20:00. Remember to check in.'],
  );
});

test('no reminder is sent after kick-off', async () => {
  const { server, home } = await createBookedMatch();
  await server.runDueWork('2027-01-12T20:00Z');
  assert.deepEqual(home.listPushes('reminder'), []);
});

test('no reminder is sent for a reported fixture', async () => {
  const { server, home } = await createReportedMatch();
  await server.runDueWork('2027-01-12T19:45Z');
  assert.deepEqual(home.listPushes('reminder'), []);
});

test('a failed reminder is not retried once the fixture has moved', async () => {
  const { server, home, fixtureId, callAsOwner } = await createBookedMatch();
  server.push.isFailing = true;
  await server.runDueWork('2027-01-12T19:30Z');
  await callAsOwner('rescheduleFixture', { fixtureId, excludeDay: true });
  server.push.isFailing = false;
  await server.runDueWork('2027-01-12T19:35Z');
  assert.deepEqual(home.listPushes('reminder'), []);
});

test('a disabled toggle stops the push but keeps the inbox entry', async () => {
  const { server, away } = await createReportedMatch();
  await savePrefs(away, { results: false });
  await server.runDueWork();
  const alerts = await server.findDocuments('alerts', { userId: away.id, kind: 'report' });
  assert.deepEqual([away.listPushes('report').length, alerts.length], [0, 1]);
});

test('an unregistered device token is deleted', async () => {
  const { server } = await createDevices({ current: 'sent', old: 'unregistered' });
  await server.runDueWork();
  assert.deepEqual(
    (await server.findDocuments('deviceTokens')).map(({ id }) => id),
    ['current'],
  );
});

test('a retry reaches only the device that failed', async () => {
  const behaviours = { phone: 'sent', tablet: 'failing' };
  const { server, attempts } = await createDevices(behaviours);
  await server.runDueWork();
  behaviours.tablet = 'sent';
  attempts.length = 0;
  await server.runDueWork('2027-01-11T12:05Z');
  assert.deepEqual(attempts, ['tablet']);
});

test('a token stays with the account that registered it last, whichever trigger runs', async () => {
  const server = new TestServer();
  const oldDevice = { userId: 'old', token: 'shared', updatedAt: 1 };
  await server.store.mergeFields('deviceTokens', 'old', oldDevice);
  await server.store.mergeFields('deviceTokens', 'new', {
    userId: 'new',
    token: 'shared',
    updatedAt: 2,
  });
  await handleDeviceTokenWrite(server, { after: oldDevice });
  assert.deepEqual(
    (await server.findDocuments('deviceTokens')).map(({ userId }) => userId),
    ['new'],
  );
});

test('an account keeps its ten newest devices', async () => {
  const server = new TestServer();
  const devices = range(11).map((index) => ({
    userId: 'player',
    token: `token${index}`,
    updatedAt: index + 1,
  }));
  for (const device of devices)
    await server.store.mergeFields('deviceTokens', device.token, device);
  await handleDeviceTokenWrite(server, { after: devices.at(-1) });
  assert.equal(await server.store.getDocument('deviceTokens', 'token0'), null);
});
