import { tw } from '../../constants/theme';
import { formatDate } from '../../league/time';
import AppText from './AppText';
import CalendarPicker from './CalendarPicker';
import Icon from './Icon';
import SheetTrigger from './SheetTrigger';
import Touchable from './Touchable';

export default function DatePicker({ label, value, minDate, maxDate, onChange }) {
  const renderPanel = (close) => (
    <CalendarPicker
      value={value}
      minDate={minDate}
      maxDate={maxDate}
      onChange={(date) => {
        close();
        onChange(date);
      }}
    />
  );
  return (
    <SheetTrigger
      as={Touchable}
      aria-label={`${label}: ${formatDate(value)}`}
      sheetTitle={label}
      renderPanel={renderPanel}
      style={tw`min-h-12 flex-row items-center justify-between rounded-xl border border-gray-300 bg-white px-3.5`}
    >
      <AppText color="gray-900">{formatDate(value)}</AppText>
      <Icon name="calendar-outline" />
    </SheetTrigger>
  );
}
