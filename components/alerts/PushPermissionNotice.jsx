import { openSettings } from 'expo-linking';
import { usePushPermission } from '../../hooks/usePush';
import { Button, Notice } from '../ui';

export default function PushPermissionNotice() {
  const { permission, requestPermission } = usePushPermission();
  if (permission === 'undetermined') {
    return (
      <Notice
        icon="notifications"
        title="Never miss a kick-off"
        message="Get told when a match is booked, about to start or reported."
      >
        <Button label="Turn on notifications" isCompact onPress={requestPermission} />
      </Notice>
    );
  }
  if (permission === 'denied') {
    return (
      <Notice
        tone="warning"
        icon="notifications-off"
        title="Notifications are off"
        message="Allow them for Matchnight in your phone’s settings."
      >
        <Button label="Open settings" variant="secondary" isCompact onPress={openSettings} />
      </Notice>
    );
  }
  return (
    permission === 'unsupported' && (
      <Notice message="Push notifications need the phone app. Here, check the bell on Home." />
    )
  );
}
