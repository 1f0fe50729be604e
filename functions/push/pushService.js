import { logger } from 'firebase-functions/logger';
import { runIsolated } from '../jobs/runIsolated.js';
import { selectPlayerDevices, selectPushReceipts } from '../store/queries.js';

/**
 * The server half of PushService, for real devices. `channels` maps a device's platform to
 * `sendToDevice(token, message)`, which resolves to 'sent' or 'unregistered', or rejects.
 */
export function createPushService({ store, channels }) {
  async function deliverToDevice(device, message) {
    const outcome = await channels[device.platform]?.sendToDevice(device.token, message);
    if (outcome !== 'unregistered') return;
    logger.info(`Dropped device token: platform=${device.platform}, userId=${device.userId}`);
    await store.deleteDocument('deviceTokens', device.id);
  }

  return {
    /** Rejects if any device failed. A receipt makes the retry skip the devices that succeeded. */
    async send(userId, kind, { alertId, title, body, subject, staleAt, isRetry }) {
      const message = {
        alertId,
        title,
        body,
        staleAt,
        data: { ...subject, kind, alertId, userId },
      };
      const devices = await store.findDocuments(selectPlayerDevices(userId));
      const receipt = isRetry ? await store.getDocument('pushReceipts', alertId) : null;
      const deliveredIds = receipt?.deviceIds ?? [];
      const pendingDevices = devices.filter((device) => !deliveredIds.includes(device.id));
      try {
        await runIsolated(pendingDevices, async (device) => {
          await deliverToDevice(device, message);
          deliveredIds.push(device.id);
        });
      } catch (error) {
        await store.mergeFields('pushReceipts', alertId, {
          userId,
          deviceIds: deliveredIds,
          expiresAt: staleAt,
        });
        throw error;
      }
    },

    purgeUser: (userId) => store.deleteMatching(selectPushReceipts(userId)),
  };
}
