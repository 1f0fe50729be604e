import { REMINDER_LEAD_MINUTES, resolveNotificationPrefs } from '../notificationPrefs.js';
import { MINUTE_MS } from '../time.js';

const listReminderTimes = (scheduledAt) =>
  REMINDER_LEAD_MINUTES.map((minutes) => scheduledAt - minutes * MINUTE_MS);

export const getFirstReminderAt = (scheduledAt) => Math.min(...listReminderTimes(scheduledAt));

/**
 * The players to remind at `now`, and when to check again. A fixture is checked at each possible
 * lead time, so a changed preference applies without rewriting any fixture.
 */
export function planReminders(fixture, prefsById, now) {
  if (now >= fixture.scheduledAt) return { dueIds: [], nextReminderAt: null };
  const pendingIds = fixture.playerIds.filter((id) => !fixture.remindedIds.includes(id));
  const dueIds = pendingIds.filter((id) => {
    const { reminderMinutes } = resolveNotificationPrefs(prefsById[id]);
    return now >= fixture.scheduledAt - reminderMinutes * MINUTE_MS;
  });
  const futureTimes = listReminderTimes(fixture.scheduledAt).filter((time) => time > now);
  const hasMore = dueIds.length < pendingIds.length && futureTimes.length > 0;
  return { dueIds, nextReminderAt: hasMore ? Math.min(...futureTimes) : null };
}
