import assert from 'node:assert/strict';
import { generateKeyPairSync } from 'node:crypto';
import { test } from 'node:test';
import apn from '@parse/node-apn';
import { createApnsChannel } from '../../functions/push/apnsChannel.js';
import { assertFields } from '../support/assertions.js';
import { MESSAGE, startMockServer } from './mockServer.js';

const signingKey = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({
  type: 'pkcs8',
  format: 'pem',
});

async function sendThroughMock(context, status, responseBody) {
  const { requests, port, ca } = await startMockServer(context, status, responseBody);
  const provider = new apn.Provider({
    token: { key: signingKey, keyId: 'KEY', teamId: 'TEAM' },
    address: `localhost:${port}`,
    port,
    ca,
  });
  context.after(() => provider.shutdown());
  const outcome = await createApnsChannel(() => provider, 'app.example').sendToDevice(
    'device1',
    MESSAGE,
  );
  return { outcome, request: requests[0] };
}

test('an APNs request has the documented path and headers', async (context) => {
  const { request } = await sendThroughMock(context, 200);
  assertFields(request.headers, {
    ':path': '/3/device/device1',
    'apns-topic': 'app.example',
    'apns-push-type': 'alert',
    'apns-expiration': '1800000000',
  });
});

test('an APNs payload has the alert, and the data where expo-notifications reads it', async (context) => {
  const { request } = await sendThroughMock(context, 200);
  assert.deepEqual(request.body, {
    aps: { alert: { title: 'Match booked', body: 'Tue 20:00' }, sound: 'default' },
    body: { fixtureId: 'fixture1' },
  });
});

for (const [status, reason] of [
  [410, 'Unregistered'],
  [400, 'BadDeviceToken'],
]) {
  test(`APNs ${reason} marks the token unregistered`, async (context) => {
    assert.equal((await sendThroughMock(context, status, { reason })).outcome, 'unregistered');
  });
}

for (const [status, reason] of [
  [503, 'ServiceUnavailable'],
  [403, 'InvalidProviderToken'],
]) {
  test(`APNs ${reason} rejects, so that the push is retried`, async (context) => {
    await assert.rejects(sendThroughMock(context, status, { reason }), /APNs rejected/);
  });
}
