import { View } from 'react-native';
import { tw } from '../../constants/theme';
import { AppText } from '../ui';

export default function StatRow({ valuesByLabel }) {
  return (
    <View style={tw`flex-row gap-2`}>
      {Object.entries(valuesByLabel).map(([label, value]) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={tw`flex-1 items-center rounded-xl bg-gray-50 px-1 py-2`}
        >
          <AppText variant="display" style={tw`text-2xl`}>
            {value}
          </AppText>
          <AppText variant="meta" style={tw`text-center`}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
