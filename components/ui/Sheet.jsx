import { Keyboard, Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tw } from '../../constants/theme';
import { useCloseOnBlur } from '../../hooks/useCloseOnBlur';
import AppText from './AppText';
import IconButton from './IconButton';

/** A bottom sheet, open while mounted. Android's back button closes it. */
export default function Sheet({ title, onClose, children }) {
  const insets = useSafeAreaInsets();
  useCloseOnBlur(onClose);
  const handleBackdropPress = () => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose());
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={tw.style('flex-1 justify-end bg-black/60', { paddingTop: insets.top + 24 })}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={handleBackdropPress}
          style={tw`absolute inset-0`}
        />
        <View style={tw`w-full max-w-app shrink self-center rounded-t-3xl bg-white`}>
          <View style={tw`flex-row items-center gap-3 p-4 pb-2`}>
            <AppText variant="title" role="heading" style={tw`flex-1`}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={tw.style('gap-3 px-4', { paddingBottom: insets.bottom + 20 })}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
