import { View } from 'react-native';
import { TONES, tw } from '../../constants/theme';
import Icon from './Icon';

export default function IconDisc({ icon, tone = 'success', size = 40 }) {
  return (
    <View
      style={tw.style(`items-center justify-center rounded-full bg-${TONES[tone].tint}`, {
        width: size,
        height: size,
      })}
    >
      <Icon name={icon} size={size / 2} color={TONES[tone].text} />
    </View>
  );
}
