import { useProfile } from '../../hooks/useSession';
import { toLocalDate } from '../../league/time';
import { formatDayHeading } from '../../utils/timeText';
import FixtureCard from '../fixtures/FixtureCard';
import { Section } from '../ui';

/** A fixture, under a heading if it is the first of its day. */
export default function ScheduleEntry({ fixture, previousFixture, today }) {
  const { timeZone } = useProfile();
  const date = toLocalDate(fixture.calendarAt, timeZone);
  const card = <FixtureCard fixture={fixture} />;
  if (previousFixture && toLocalDate(previousFixture.calendarAt, timeZone) === date) return card;
  return <Section title={date === today ? 'Today' : formatDayHeading(date)}>{card}</Section>;
}
