import { useNow } from '../../hooks/useNow';
import { useProfile } from '../../hooks/useSession';
import { getDeadlineRange, QUARTER_HOUR_MS } from '../../league/time';
import { DatePicker, FormControl } from '../ui';

export const DEFAULT_SEASON_DAYS = 56;

export default function DeadlineField({ form }) {
  const { timeZone } = useProfile();
  const now = useNow(QUARTER_HOUR_MS);
  return (
    <FormControl
      as={DatePicker}
      form={form}
      name="deadline"
      heading="Season deadline"
      hint="Matches are booked up to the end of this day."
      {...getDeadlineRange(now, timeZone)}
    />
  );
}
