import { useIsOffline } from '../../context/connection';
import { saveNotificationPrefs } from '../../firebase/writes/notifications';
import { useNotificationPrefs } from '../../hooks/useNotifications';
import { useAccountWrite, useRequest } from '../../hooks/useRequest';
import { REMINDER_LEAD_MINUTES } from '../../league/notificationPrefs';
import PushPermissionNotice from '../alerts/PushPermissionNotice';
import { Card, DataBoundary, Field, Section, Segmented, Toggle } from '../ui';

const TOGGLES = [
  {
    name: 'fixtures',
    label: 'Fixtures',
    description: 'Bookings, proposed times, check-ins and season news',
  },
  { name: 'results', label: 'Results', description: 'Reports, confirmations and disputes' },
  { name: 'messages', label: 'Direct messages' },
  { name: 'reminders', label: 'Reminders' },
];

const LEAD_TIME_OPTIONS = REMINDER_LEAD_MINUTES.map((minutes) => ({
  value: minutes,
  label: `${minutes} min`,
}));

/** Saves one preference on change, and shows the new value while the save is in progress. */
function PreferenceControl({ as: Control, prefs, name, ...controlProps }) {
  const isOffline = useIsOffline();
  const save = useRequest(useAccountWrite(saveNotificationPrefs));
  return (
    <Control
      {...controlProps}
      disabled={isOffline}
      value={(save.isPending ? save.input : prefs)[name]}
      onChange={(value) => save.run({ [name]: value })}
    />
  );
}

export default function NotificationSection() {
  const result = useNotificationPrefs();
  return (
    <Section title="Notifications">
      <PushPermissionNotice />
      <DataBoundary result={result}>
        {(prefs) => (
          <Card>
            {TOGGLES.map((toggle) => (
              <PreferenceControl key={toggle.name} as={Toggle} prefs={prefs} {...toggle} />
            ))}
            <Field label="Remind me before kick-off">
              <PreferenceControl
                as={Segmented}
                prefs={prefs}
                name="reminderMinutes"
                label="Reminder lead time"
                options={LEAD_TIME_OPTIONS}
              />
            </Field>
          </Card>
        )}
      </DataBoundary>
    </Section>
  );
}
