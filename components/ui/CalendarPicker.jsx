import { Calendar } from 'react-native-calendars';
import { tw } from '../../constants/theme';
import { formatDate } from '../../league/time';
import AppText from './AppText';
import CalendarMonthHeader from './CalendarMonthHeader';
import Touchable from './Touchable';

function CalendarDay({ date, state, marking, onPress }) {
  const isSelected = Boolean(marking?.selected);
  const idleColor = state === 'disabled' ? 'gray-400' : 'gray-900';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatDate(date.dateString)}
      disabled={state === 'disabled'}
      onPress={() => onPress(date)}
      style={tw.style(
        '-my-1.5 h-11 w-11 items-center justify-center rounded-full',
        state === 'today' && 'border border-green-700',
        isSelected && 'bg-green-700',
      )}
    >
      <AppText
        variant="strong"
        color={isSelected ? 'white' : idleColor}
        maxFontSizeMultiplier={1.3}
      >
        {date.day}
      </AppText>
    </Touchable>
  );
}

/** Dates are YYYY-MM-DD. */
export default function CalendarPicker({
  value,
  markedDates = [value],
  minDate,
  maxDate,
  onChange,
}) {
  return (
    <Calendar
      hideExtraDays
      firstDay={1}
      current={value}
      minDate={minDate}
      maxDate={maxDate}
      markedDates={Object.fromEntries(markedDates.map((date) => [date, { selected: true }]))}
      customHeader={CalendarMonthHeader}
      dayComponent={CalendarDay}
      onDayPress={(day) => onChange(day.dateString)}
    />
  );
}
