import { View } from 'react-native';
import { tw } from '../../constants/theme';
import AppText from './AppText';
import IconButton from './IconButton';
import WeekdayHeadings from './WeekdayHeadings';

/** Props come from react-native-calendars; `month` is an XDate. */
export default function CalendarMonthHeader({ month, addMonth }) {
  return (
    <View style={tw`gap-2 pb-2`}>
      <View style={tw`flex-row items-center justify-between`}>
        <IconButton icon="chevron-back" label="Previous month" onPress={() => addMonth(-1)} />
        <AppText variant="heading" aria-live="polite">
          {month.toString('MMMM yyyy')}
        </AppText>
        <IconButton icon="chevron-forward" label="Next month" onPress={() => addMonth(1)} />
      </View>
      <WeekdayHeadings />
    </View>
  );
}
