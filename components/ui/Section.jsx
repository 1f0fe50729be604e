import { View } from 'react-native';
import { tw } from '../../constants/theme';
import AppText from './AppText';

export default function Section({ title, action, children }) {
  return (
    <View style={tw`gap-3`}>
      <View style={tw`mt-1 flex-row items-center gap-2`}>
        <View style={tw`h-5 w-1 rounded-full bg-green-700`} />
        <AppText variant="heading" role="heading" aria-level={2} style={tw`flex-1`}>
          {title}
        </AppText>
        {action && <View style={tw`-my-2.5`}>{action}</View>}
      </View>
      {children}
    </View>
  );
}
