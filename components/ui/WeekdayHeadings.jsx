import { View } from 'react-native';
import { tw } from '../../constants/theme';
import { WEEKDAYS } from '../../constants/weekdays';
import AppText from './AppText';

export default function WeekdayHeadings({ style }) {
  return (
    <View aria-hidden style={[tw`flex-row`, style]}>
      {WEEKDAYS.map(({ shortName }) => (
        <AppText
          key={shortName}
          variant="eyebrow"
          maxFontSizeMultiplier={1.2}
          style={tw`flex-1 text-center`}
        >
          {shortName}
        </AppText>
      ))}
    </View>
  );
}
