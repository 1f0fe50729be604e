import { ActivityIndicator } from 'react-native';
import { tw } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { classes: 'bg-green-700', color: 'white' },
  secondary: { classes: 'border border-gray-200 bg-gray-100', color: 'gray-800' },
  danger: { classes: 'bg-red-700', color: 'white' },
  softDanger: { classes: 'border border-red-100 bg-red-50', color: 'red-700' },
  onDark: { classes: 'bg-white', color: 'green-800' },
  onDarkSecondary: { classes: 'border border-green-600 bg-green-800', color: 'white' },
  link: { classes: 'px-2', color: 'green-700' },
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isBusy,
  disabled,
  style,
  ...touchableProps
}) {
  const { classes, color } = VARIANTS[variant];
  const sizeClass = isCompact || variant === 'link' ? 'min-h-11 px-3' : 'min-h-13 px-4';
  return (
    <Touchable
      {...touchableProps}
      aria-busy={isBusy}
      disabled={Boolean(disabled || isBusy)}
      style={[
        tw.style(
          'flex-row items-center justify-center gap-2 rounded-xl py-2',
          sizeClass,
          classes,
          disabled && 'opacity-50',
        ),
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={tw.color(color)} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText variant="strong" color={color} style={tw`shrink text-center font-heading`}>
        {label}
      </AppText>
    </Touchable>
  );
}
