import { Image } from 'expo-image';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tw } from '../../constants/theme';
import IconButton from './IconButton';

export default function ImageViewer({ imageUrl, label, onClose }) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <View style={tw`flex-1 bg-black`}>
        <Image
          source={imageUrl}
          accessibilityLabel={label}
          contentFit="contain"
          style={tw`flex-1`}
        />
        <IconButton
          icon="close"
          label="Close"
          onPress={onClose}
          style={tw.style('absolute right-4', { top: insets.top + 12 })}
        />
      </View>
    </Modal>
  );
}
