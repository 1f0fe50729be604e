import { doc, serverTimestamp } from 'firebase/firestore';
import { selectUnreadAlerts } from '../queries/notifications';
import { fetchData } from '../reads';
import { commitOnline } from './commitOnline';

const getDeviceReference = (db, { userId, token }) => doc(db, 'deviceTokens', `${userId}_${token}`);

export function saveDeviceToken({ db }, device) {
  return commitOnline(db, (transaction) =>
    transaction.set(getDeviceReference(db, device), { ...device, updatedAt: serverTimestamp() }),
  );
}

export function deleteDeviceToken({ db }, device) {
  return commitOnline(db, (transaction) => transaction.delete(getDeviceReference(db, device)));
}

export function saveNotificationPrefs({ db }, userId, prefs) {
  return commitOnline(db, (transaction) =>
    transaction.set(doc(db, 'notificationPrefs', userId), { ...prefs, userId }, { merge: true }),
  );
}

export function markAlertsRead({ db }, alertIds) {
  return commitOnline(db, (transaction) => {
    for (const alertId of alertIds)
      transaction.update(doc(db, 'alerts', alertId), { isRead: true });
  });
}

export async function markInboxRead(client, userId) {
  const alerts = await fetchData(client, selectUnreadAlerts(userId));
  await markAlertsRead(
    client,
    alerts.map((alert) => alert.id),
  );
}
