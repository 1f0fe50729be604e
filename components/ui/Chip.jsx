import { View } from 'react-native';
import { tw } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export default function Chip({ label, icon, role = 'button', isSelected = false, onPress }) {
  const color = isSelected ? 'white' : 'gray-700';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={tw`min-h-11 max-w-full justify-center py-0.5`}
    >
      <View
        style={tw.style(
          'min-w-11 flex-row items-center justify-center gap-1 rounded-full border px-3 py-2',
          isSelected ? 'border-green-700 bg-green-700' : 'border-gray-300 bg-white',
        )}
      >
        <AppText variant="label" color={color} numberOfLines={1} style={tw`shrink`}>
          {label}
        </AppText>
        {icon && <Icon name={icon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}
