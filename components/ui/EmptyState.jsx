import { View } from 'react-native';
import { tw } from '../../constants/theme';
import AppText from './AppText';
import IconDisc from './IconDisc';

export default function EmptyState({ icon, tone, title, message, children }) {
  return (
    <View style={tw`items-center gap-2 px-6 py-10`}>
      <IconDisc icon={icon} tone={tone} size={80} />
      <AppText variant="heading" style={tw`mt-2 text-center`}>
        {title}
      </AppText>
      <AppText color="gray-600" style={tw`text-center`}>
        {message}
      </AppText>
      {children && <View style={tw`mt-3 gap-3 self-stretch`}>{children}</View>}
    </View>
  );
}
