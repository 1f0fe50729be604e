import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { Agent } from 'node:https';
import { test } from 'node:test';
import { connect } from 'node:tls';
import { initializeApp } from 'firebase-admin/app';
import { getMessaging } from 'firebase-admin/messaging';
import { createFcmChannel } from '../../functions/push/fcmChannel.js';
import { MESSAGE, startMockServer } from './mockServer.js';

const credential = {
  getAccessToken: async () => ({ access_token: 'test-token', expires_in: 3600 }),
};
const clock = { getNow: () => MESSAGE.staleAt - 60_000 };

async function sendThroughMock(context, status, responseBody) {
  const { requests, port, ca } = await startMockServer(context, status, responseBody);
  const httpAgent = Object.assign(new Agent(), {
    createConnection: () => connect({ host: 'localhost', port, ca }),
  });
  const app = initializeApp({ projectId: 'demo-push', credential, httpAgent }, randomUUID());
  const outcome = await createFcmChannel(getMessaging(app), clock).sendToDevice('device1', MESSAGE);
  return { outcome, request: requests[0] };
}

function createErrorBody(status, errorCode, message) {
  return {
    error: {
      status,
      message,
      details: [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }],
    },
  };
}

test('an FCM request is an HTTP v1 message', async (context) => {
  const { request } = await sendThroughMock(context, 200, {
    name: 'projects/demo-push/messages/1',
  });
  assert.equal(request.url, '/v1/projects/demo-push/messages:send');
  assert.deepEqual(request.body.message, {
    token: 'device1',
    data: { fixtureId: 'fixture1' },
    notification: { title: 'Match booked', body: 'Tue 20:00' },
    android: {
      priority: 'high',
      ttl: '60s',
      notification: { channel_id: 'default', tag: 'alert1' },
    },
  });
});

test('FCM UNREGISTERED marks the token unregistered', async (context) => {
  const body = createErrorBody('NOT_FOUND', 'UNREGISTERED', 'Requested entity was not found.');
  assert.equal((await sendThroughMock(context, 404, body)).outcome, 'unregistered');
});

test('FCM INVALID_ARGUMENT about the token marks it unregistered', async (context) => {
  const body = createErrorBody(
    'INVALID_ARGUMENT',
    'INVALID_ARGUMENT',
    'The registration token is not a valid FCM registration token',
  );
  assert.equal((await sendThroughMock(context, 400, body)).outcome, 'unregistered');
});

test('FCM INVALID_ARGUMENT about the payload keeps the token', async (context) => {
  const body = createErrorBody('INVALID_ARGUMENT', 'INVALID_ARGUMENT', 'Message is too big');
  await assert.rejects(sendThroughMock(context, 400, body), { code: 'messaging/invalid-argument' });
});

test('FCM QUOTA_EXCEEDED rejects, so that the push is retried', async (context) => {
  const body = createErrorBody('RESOURCE_EXHAUSTED', 'QUOTA_EXCEEDED', 'Quota exceeded');
  await assert.rejects(sendThroughMock(context, 429, body), {
    code: 'messaging/message-rate-exceeded',
  });
});
