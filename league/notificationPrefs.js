export const REMINDER_LEAD_MINUTES = [15, 30, 60];

const DEFAULT_NOTIFICATION_PREFS = {
  fixtures: true,
  results: true,
  reminders: true,
  messages: true,
  reminderMinutes: 30,
};

const TOGGLE_BY_ALERT_KIND = {
  fixture: 'fixtures',
  proposal: 'fixtures',
  attention: 'fixtures',
  tournament: 'fixtures',
  report: 'results',
  dispute: 'results',
  result: 'results',
  reminder: 'reminders',
  checkIn: 'fixtures',
  message: 'messages',
  moderation: 'messages',
};

export function resolveNotificationPrefs(storedPrefs) {
  return { ...DEFAULT_NOTIFICATION_PREFS, ...storedPrefs };
}

export function isPushEnabled(storedPrefs, alertKind) {
  return resolveNotificationPrefs(storedPrefs)[TOGGLE_BY_ALERT_KIND[alertKind]];
}
