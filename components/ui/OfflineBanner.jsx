import { View } from 'react-native';
import { tw } from '../../constants/theme';
import { useIsOffline } from '../../context/connection';
import AppText from './AppText';
import Icon from './Icon';

export default function OfflineBanner() {
  if (!useIsOffline()) return null;
  return (
    <View
      role="alert"
      style={tw`flex-row items-center justify-center gap-2 bg-amber-100 px-4 py-1.5`}
    >
      <Icon name="cloud-offline" size={16} color="amber-900" />
      <AppText variant="label" color="amber-900">
        Offline
      </AppText>
    </View>
  );
}
