import { useNow } from '../../hooks/useNow';
import { useProfile } from '../../hooks/useSession';
import { MINUTE_MS } from '../../league/time';
import { formatTimestamp } from '../../utils/timeText';
import AppText from './AppText';

export default function Timestamp({ instant }) {
  const { timeZone } = useProfile();
  const now = useNow(15 * MINUTE_MS);
  return <AppText variant="meta">{formatTimestamp(instant, timeZone, now)}</AppText>;
}
