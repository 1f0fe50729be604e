import { useAvailability } from '../../hooks/useAvailability';
import { usePushPermission } from '../../hooks/usePush';
import PushPermissionNotice from '../alerts/PushPermissionNotice';
import PaintWeekNotice from '../availability/PaintWeekNotice';

/** The one setup step that a player in a tournament still lacks. */
export default function SetupPrompt() {
  const availability = useAvailability().data;
  const { permission } = usePushPermission();
  if (!availability) return null;
  if (availability.slots.length === 0) return <PaintWeekNotice />;
  return permission === 'undetermined' && <PushPermissionNotice />;
}
