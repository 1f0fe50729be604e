import { useState } from 'react';
import ScheduleEntry from '../../components/schedule/ScheduleEntry';
import WeekSwitcher from '../../components/schedule/WeekSwitcher';
import { EmptyState, IconButton, ListBody, Screen } from '../../components/ui';
import { useWeekFixtures } from '../../hooks/useFixtures';
import { useToday } from '../../hooks/useNow';
import { useAction } from '../../hooks/useRequest';
import { useProfile } from '../../hooks/useSession';
import { BOOKING_HORIZON_DAYS } from '../../league/scheduling/planner';
import { addDays, getDateRangeInterval } from '../../league/time';
import { shareFile } from '../../utils/sharing';
import { getMonday } from '../../utils/timeText';

export default function ScheduleScreen() {
  const { timeZone } = useProfile();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(null);
  const date = selectedDate ?? today;
  const week = { from: getMonday(date), to: addDays(getMonday(date), 6) };
  const fixtures = useWeekFixtures(getDateRangeInterval(week, timeZone));
  const calendarExport = useAction('exportCalendar', { onSuccess: shareFile });
  return (
    <Screen
      isTab
      title="Schedule"
      actions={
        <IconButton
          icon="share-outline"
          label="Share my matches as a calendar file"
          variant="onDark"
          disabled={calendarExport.isPending}
          onPress={calendarExport.run}
        />
      }
      headerContent={
        <WeekSwitcher
          date={date}
          week={week}
          isCurrentWeek={week.from === getMonday(today)}
          onChange={setSelectedDate}
        />
      }
    >
      <ListBody
        result={fixtures}
        renderItem={(fixture, previous) => (
          <ScheduleEntry fixture={fixture} previousFixture={previous} today={today} />
        )}
        emptyState={
          <EmptyState
            icon="calendar"
            title="No matches this week"
            message={`Matches are booked up to ${BOOKING_HORIZON_DAYS} days ahead, when you and an opponent are both free.`}
          />
        }
      />
    </Screen>
  );
}
