import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { tw } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';

/** Leaves space for a focused field's error text above the keyboard. */
const KEYBOARD_OFFSET = 72;

export default function ScrollBody({ children }) {
  const bottomInset = useBottomInset();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      style={tw`flex-1`}
      contentContainerStyle={tw.style('gap-4 p-4', { paddingBottom: bottomInset + 24 })}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
