import { router } from 'expo-router';
import { PATHS } from '../../constants/paths';
import { useHasUnreadAlerts } from '../../hooks/useNotifications';
import { IconButton } from '../ui';

export default function AlertBell() {
  const hasUnread = useHasUnreadAlerts();
  return (
    <IconButton
      icon="notifications"
      label={hasUnread ? 'Notifications, unread' : 'Notifications'}
      variant="onDark"
      hasDot={hasUnread}
      onPress={() => router.push(PATHS.alerts)}
    />
  );
}
