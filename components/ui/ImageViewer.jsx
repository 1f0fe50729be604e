import { Image } from 'expo-image';
import { Modal, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Zoom from 'react-native-zoom-reanimated';
import { tw } from '../../constants/theme';
import { useCloseOnBlur } from '../../hooks/useCloseOnBlur';
import IconButton from './IconButton';

export default function ImageViewer({ imageUrl, label, onClose }) {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  useCloseOnBlur(onClose);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={tw`flex-1 bg-black`}>
        <Zoom>
          <Image
            source={imageUrl}
            accessibilityLabel={label}
            contentFit="contain"
            allowDownscaling={false}
            style={{ width, height }}
          />
        </Zoom>
        <IconButton
          icon="close"
          label="Close"
          onPress={onClose}
          style={tw.style('absolute right-4', { top: insets.top + 12 })}
        />
      </GestureHandlerRootView>
    </Modal>
  );
}
