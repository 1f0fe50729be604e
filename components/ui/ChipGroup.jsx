import { View } from 'react-native';
import { tw } from '../../constants/theme';
import Chip from './Chip';

export default function ChipGroup({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={tw`flex-row flex-wrap gap-x-2`}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
