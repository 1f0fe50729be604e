import { View } from 'react-native';
import { tw } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import IconDisc from './IconDisc';
import Touchable from './Touchable';

/** `trailing` is part of the pressable area; `accessory` is a separate control beside it. */
export default function ListRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  trailing,
  accessory,
  onPress,
}) {
  const Container = onPress ? Touchable : View;
  return (
    <View style={tw`flex-row items-center gap-2 px-4`}>
      <Container onPress={onPress} style={tw`min-h-14 flex-1 flex-row items-center gap-3 py-2`}>
        {leading ?? (icon && <IconDisc icon={icon} tone={tone} size={36} />)}
        <View style={tw`flex-1`}>
          <AppText variant="strong" color={tone === 'danger' ? 'red-700' : undefined}>
            {title}
          </AppText>
          {subtitle ? <AppText variant="meta">{subtitle}</AppText> : null}
        </View>
        {trailing ??
          (onPress && !accessory && <Icon name="chevron-forward" size={18} color="gray-500" />)}
      </Container>
      {accessory}
    </View>
  );
}
