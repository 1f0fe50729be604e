import moment from 'moment';
import { View } from 'react-native';
import { tw } from '../../constants/theme';
import { useIsOffline } from '../../context/connection';
import { formatCount } from '../../league/text';
import { formatMinuteOfDay } from '../../utils/timeText';
import { AppText, Button } from '../ui';

function describeHints({ data, error }, isOffline) {
  if (!data)
    return error || isOffline
      ? 'Suggestions didn’t load. Check your connection.'
      : 'Looking for the best slots…';
  if (data.unlockedCount === 0)
    return 'No extra slots would help right now. Open a waiting match to see why.';
  const slotNames = data.slots.map(
    ({ weekday, startMinute }) =>
      `${moment.weekdaysShort(weekday)} ${formatMinuteOfDay(startMinute)}`,
  );
  return `${slotNames.join(', ')} would unlock ${formatCount(data.unlockedCount, 'match', 'matches')}.`;
}

export default function SlotHintNotice({ hints, onPaint }) {
  const isOffline = useIsOffline();
  return (
    <View style={tw`mx-4 mb-1 min-h-11 flex-row items-center rounded-xl bg-amber-100 px-3`}>
      <AppText variant="label" color="amber-900" aria-live="polite" style={tw`flex-1 py-1`}>
        {describeHints(hints, isOffline)}
      </AppText>
      {hints.data?.unlockedCount > 0 && (
        <Button label="Paint them" variant="link" onPress={onPaint} />
      )}
    </View>
  );
}
