import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { tw } from '../../constants/theme';
import AppText from './AppText';
import Card from './Card';
import IconDisc from './IconDisc';

function ToastCard({ icon, tone, isVisible, text1, text2, onPress, hide }) {
  if (!isVisible) return null;
  const handlePress = () => {
    hide();
    onPress();
  };
  return (
    <View role="status" style={tw`w-full max-w-app px-4`}>
      <Card onPress={handlePress} style={tw`flex-row items-center border-gray-300 p-3`}>
        <IconDisc icon={icon} tone={tone} size={32} />
        <View style={tw`flex-1`}>
          <AppText variant="strong">{text1}</AppText>
          {text2 && (
            <AppText variant="meta" numberOfLines={2}>
              {text2}
            </AppText>
          )}
        </View>
      </Card>
    </View>
  );
}

const TOAST_RENDERERS = {
  success: (props) => <ToastCard {...props} icon="checkmark" tone="success" />,
  error: (props) => <ToastCard {...props} icon="alert" tone="danger" />,
  info: (props) => <ToastCard {...props} icon="notifications" tone="info" />,
};

export default function Toaster() {
  return <Toast config={TOAST_RENDERERS} topOffset={useSafeAreaInsets().top + 8} />;
}
