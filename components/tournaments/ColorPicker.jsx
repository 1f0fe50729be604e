import { View } from 'react-native';
import { tw } from '../../constants/theme';
import { PALETTE } from '../../league/palette';
import { Icon, Touchable } from '../ui';

export default function ColorPicker({ label, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={tw`flex-row flex-wrap gap-y-2`}>
      {PALETTE.map(({ name, colorHex }) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={colorHex === value}
          onPress={() => onChange(colorHex)}
          style={tw`w-[16.6%] items-center`}
        >
          <View
            style={tw.style('h-11 w-11 items-center justify-center rounded-full', {
              backgroundColor: colorHex,
            })}
          >
            {colorHex === value && <Icon name="checkmark" size={24} color="white" />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}
