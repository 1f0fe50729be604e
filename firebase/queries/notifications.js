export const selectNotificationPrefs = (userId) => ({
  collection: 'notificationPrefs',
  id: userId,
});

const selectAlertsWhere = (userId, ...filters) => ({
  collection: 'alerts',
  where: [['userId', '==', userId], ...filters],
  orderBy: [['createdAt', 'desc']],
});

export const selectAlerts = (userId) => selectAlertsWhere(userId);
export const selectUnreadAlerts = (userId) => selectAlertsWhere(userId, ['isRead', '==', false]);
export const selectLatestBookingAlert = (userId) => ({
  ...selectAlertsWhere(userId, ['kind', '==', 'fixture']),
  limit: 1,
});
