import AlertCard from '../components/alerts/AlertCard';
import { EmptyState, IconButton, ListBody, Screen } from '../components/ui';
import { markInboxRead } from '../firebase/writes/notifications';
import { useAlerts, useHasUnreadAlerts } from '../hooks/useNotifications';
import { useAccountWrite, useRequest } from '../hooks/useRequest';

export default function AlertsScreen() {
  const alerts = useAlerts();
  const hasUnread = useHasUnreadAlerts();
  const markRead = useRequest(useAccountWrite(markInboxRead));
  return (
    <Screen
      title="Notifications"
      actions={
        hasUnread && (
          <IconButton
            icon="checkmark-done"
            label="Mark all as read"
            variant="onDark"
            onPress={markRead.run}
          />
        )
      }
    >
      <ListBody
        result={alerts}
        renderItem={(alert) => <AlertCard alert={alert} />}
        emptyState={
          <EmptyState
            icon="notifications"
            title="Nothing yet"
            message="Bookings, results and messages will be listed here."
          />
        }
      />
    </Screen>
  );
}
