import { Switch, View } from 'react-native';
import { tw } from '../../constants/theme';
import AppText from './AppText';

export default function Toggle({ label, description, value, disabled, onChange }) {
  return (
    <View style={tw`min-h-11 flex-row items-center gap-3`}>
      <View style={tw`flex-1`}>
        <AppText variant="strong">{label}</AppText>
        {description && <AppText variant="meta">{description}</AppText>}
      </View>
      <Switch
        accessibilityLabel={label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        trackColor={{ true: tw.color('green-700'), false: tw.color('gray-400') }}
        thumbColor="white"
        activeThumbColor="white"
      />
    </View>
  );
}
