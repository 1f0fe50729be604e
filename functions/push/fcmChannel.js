const UNREGISTERED_CODES = [
  'messaging/registration-token-not-registered',
  'messaging/invalid-registration-token',
];

function isUnregisteredError(error) {
  // FCM answers INVALID_ARGUMENT for both a malformed token and a malformed payload.
  const isMalformedToken =
    error.code === 'messaging/invalid-argument' && /registration token/i.test(error.message);
  return isMalformedToken || UNREGISTERED_CODES.includes(error.code);
}

/** Android delivery through firebase-admin's `messaging`. */
export function createFcmChannel(messaging, clock) {
  return {
    async sendToDevice(token, { alertId, title, body, data, staleAt }) {
      try {
        await messaging.send({
          token,
          data,
          notification: { title, body },
          android: {
            priority: 'high',
            ttl: Math.max(0, staleAt - clock.getNow()),
            // The tag makes a redelivery replace the first notification.
            notification: { channelId: 'default', tag: alertId },
          },
        });
        return 'sent';
      } catch (error) {
        if (isUnregisteredError(error)) return 'unregistered';
        throw error;
      }
    },
  };
}
