import moment from 'moment-timezone';
import { useState } from 'react';
import { getFixturePath } from '../../constants/paths';
import { useToday } from '../../hooks/useNow';
import { useAction } from '../../hooks/useRequest';
import { useProfile } from '../../hooks/useSession';
import { HOUR_MS, toLocalDate } from '../../league/time';
import { goBack } from '../../utils/navigation';
import { Card, DatePicker, Field, Stepper, SubmitButton } from '../ui';
import LocalTimes from './LocalTimes';

const DEFAULT_HOUR = 20;

const formatTwoDigits = (value) => String(value).padStart(2, '0');

/** Picks a kick-off in the user's zone and sends it to `action`. */
export default function KickOffForm({
  context: { fixture, tournament, now },
  action,
  submitLabel,
}) {
  const { timeZone } = useProfile();
  const today = useToday();
  // Today, or tomorrow once the default hour has passed.
  const [date, setDate] = useState(toLocalDate(now + (24 - DEFAULT_HOUR) * HOUR_MS, timeZone));
  const [hour, setHour] = useState(DEFAULT_HOUR);
  const [minute, setMinute] = useState(0);
  const kickOff = moment.tz(date, timeZone).set({ hour, minute }).toISOString();
  const request = useAction(action, {
    onError: null,
    onSuccess: () => goBack(getFixturePath(fixture.id)),
  });
  return (
    <Card>
      <Field label="Day">
        <DatePicker
          label="Day"
          value={date}
          minDate={today}
          maxDate={toLocalDate(tournament.deadlineAt - 1, timeZone)}
          onChange={setDate}
        />
      </Field>
      <Stepper
        label="Hour"
        range={{ min: 0, max: 23 }}
        value={hour}
        formatValue={formatTwoDigits}
        onChange={setHour}
      />
      <Stepper
        label="Minute"
        range={{ min: 0, max: 45 }}
        step={15}
        value={minute}
        formatValue={formatTwoDigits}
        onChange={setMinute}
      />
      <LocalTimes fixture={fixture} instant={kickOff} />
      <SubmitButton
        form={{ ...request, submit: () => request.run({ fixtureId: fixture.id, kickOff }) }}
        label={submitLabel}
      />
    </Card>
  );
}
