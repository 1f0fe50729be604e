import { useNow } from '../../hooks/useNow';
import { useProfile } from '../../hooks/useSession';
import { QUARTER_HOUR_MS } from '../../league/time';
import { formatTimestamp } from '../../utils/timeText';
import AppText from './AppText';

export default function Timestamp({ instant }) {
  const { timeZone } = useProfile();
  const now = useNow(QUARTER_HOUR_MS);
  return <AppText variant="meta">{formatTimestamp(instant, timeZone, now)}</AppText>;
}
