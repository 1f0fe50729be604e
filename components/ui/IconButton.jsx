import { View } from 'react-native';
import { tw } from '../../constants/theme';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  onDark: { classes: 'bg-white/15', color: 'white' },
  onLight: { classes: 'bg-gray-100', color: 'gray-800' },
  plain: { classes: 'bg-transparent', color: 'gray-600' },
  primary: { classes: 'bg-green-700', color: 'white' },
};

export default function IconButton({
  icon,
  label,
  variant = 'onLight',
  hasDot,
  disabled,
  onPress,
  style,
}) {
  const { classes, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[
        tw.style(
          'h-11 w-11 items-center justify-center rounded-full',
          classes,
          disabled && 'opacity-40',
        ),
        style,
      ]}
    >
      <Icon name={icon} size={22} color={color} />
      {hasDot && (
        <View
          style={tw`absolute right-2 top-2 h-3 w-3 rounded-full border border-white bg-red-500`}
        />
      )}
    </Touchable>
  );
}
