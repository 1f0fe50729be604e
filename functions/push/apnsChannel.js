import apn from '@parse/node-apn';
import { deriveId } from '../store/deriveId.js';

const UNREGISTERED_REASONS = ['Unregistered', 'ExpiredToken', 'BadDeviceToken'];

/** iOS delivery through a node-apn provider. `topic` is the app's bundle id. */
export function createApnsChannel(getProvider, topic) {
  return {
    async sendToDevice(token, { alertId, title, body, data, staleAt }) {
      const notification = new apn.Notification({
        topic,
        pushType: 'alert',
        alert: { title, body },
        sound: 'default',
        expiry: Math.floor(staleAt / 1000),
        // Makes a redelivery replace the first notification. APNs allows 64 bytes.
        collapseId: deriveId(alertId),
        // expo-notifications exposes the payload's "body" key as the notification's data.
        payload: { body: data },
      });
      const { failed } = await getProvider().send(notification, token);
      if (failed.length === 0) return 'sent';
      const [{ status, response, error }] = failed;
      if (UNREGISTERED_REASONS.includes(response?.reason)) return 'unregistered';
      throw new Error(
        `APNs rejected alertId=${alertId}: status=${status}, reason=${response?.reason}`,
        { cause: error },
      );
    },
  };
}
