import { View } from 'react-native';
import { tw } from '../../constants/theme';
import { addDays } from '../../league/time';
import { formatDateRange } from '../../utils/timeText';
import { AppText, Button, CalendarPicker, IconButton, SheetTrigger, Touchable } from '../ui';

/** `onChange(null)` returns to the current week. */
export default function WeekSwitcher({ date, week, isCurrentWeek, onChange }) {
  const renderPicker = (close) => {
    const selectDate = (nextDate) => {
      close();
      onChange(nextDate);
    };
    return (
      <>
        <CalendarPicker value={date} onChange={selectDate} />
        <Button label="Go to this week" variant="secondary" onPress={() => selectDate(null)} />
      </>
    );
  };
  return (
    <View style={tw`flex-row items-center gap-2`}>
      <IconButton
        icon="chevron-back"
        label="Previous week"
        variant="onDark"
        onPress={() => onChange(addDays(date, -7))}
      />
      <SheetTrigger
        as={Touchable}
        sheetTitle="Pick a week"
        renderPanel={renderPicker}
        style={tw`min-h-11 flex-1 items-center justify-center rounded-2xl bg-white/15 py-1`}
      >
        <AppText variant="eyebrow" color="green-200">
          {isCurrentWeek ? 'This week' : 'Pick a week'}
        </AppText>
        <AppText variant="strong" color="white">
          {formatDateRange(week)}
        </AppText>
      </SheetTrigger>
      <IconButton
        icon="chevron-forward"
        label="Next week"
        variant="onDark"
        onPress={() => onChange(addDays(date, 7))}
      />
    </View>
  );
}
