import { Pressable } from 'react-native';
import { tw } from '../../constants/theme';

/** A Pressable with a role and pressed feedback. `onPress` is called without the event. */
export default function Touchable({ role = 'button', style, onPress, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      {...pressableProps}
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && tw`opacity-70`]}
    />
  );
}
