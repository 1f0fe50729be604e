import apn from '@parse/node-apn';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getMessaging } from 'firebase-admin/messaging';
import { defineBoolean, defineSecret, defineString, projectID } from 'firebase-functions/params';
import once from 'lodash/once.js';
import { createFunctions, REGION } from './createFunctions.js';
import { createApnsChannel } from './push/apnsChannel.js';
import { createFcmChannel } from './push/fcmChannel.js';
import { createPushService } from './push/pushService.js';
import { DocumentStore } from './store/documentStore.js';

const apnsKey = defineSecret('APNS_KEY');
const apnsKeyId = defineString('APNS_KEY_ID');
const apnsTeamId = defineString('APNS_TEAM_ID');
const apnsSandbox = defineBoolean('APNS_SANDBOX');
const bundleId = defineString('APP_BUNDLE_ID');

function readSetting(parameter) {
  const value = parameter.value();
  if (!value) throw new Error(`Missing setting: ${parameter.name}`);
  return value;
}

// Created on first use: only the functions that send pushes are bound to APNS_KEY.
const getApnsProvider = once(
  () =>
    new apn.Provider({
      token: {
        key: readSetting(apnsKey),
        keyId: readSetting(apnsKeyId),
        teamId: readSetting(apnsTeamId),
      },
      production: !apnsSandbox.value(),
    }),
);

const app = initializeApp();

function createBackend() {
  const clock = { getNow: Date.now };
  const store = new DocumentStore(getFirestore(app), clock);
  const channels = {
    android: createFcmChannel(getMessaging(app), clock),
    ios: createApnsChannel(getApnsProvider, readSetting(bundleId)),
  };
  return {
    store,
    clock,
    auth: getAuth(app),
    push: createPushService({ store, channels }),
    imageBaseUrl: `https://${REGION}-${readSetting(projectID)}.cloudfunctions.net/image`,
  };
}

export const {
  api,
  saveImage,
  image,
  autoSchedule,
  onJobCreated,
  onMessageCreated,
  onAvailabilityWritten,
  onFollowWritten,
  onDeviceTokenWritten,
} = createFunctions(createBackend, { pushSecrets: [apnsKey] });
