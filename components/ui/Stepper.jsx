import { View } from 'react-native';
import { tw } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from './AppText';
import IconButton from './IconButton';

export default function Stepper({ label, value, range, step = 1, formatValue = String, onChange }) {
  const valueText = String(formatValue(value));
  useAnnouncement(valueText, valueText);
  return (
    <View style={tw`flex-row items-center gap-1`}>
      <AppText variant="strong" style={tw`flex-1`}>
        {label}
      </AppText>
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        disabled={value <= range.min}
        onPress={() => onChange(Math.max(range.min, value - step))}
      />
      <AppText variant="heading" aria-live="polite" style={tw`min-w-17 text-center`}>
        {valueText}
      </AppText>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        disabled={value >= range.max}
        onPress={() => onChange(Math.min(range.max, value + step))}
      />
    </View>
  );
}
