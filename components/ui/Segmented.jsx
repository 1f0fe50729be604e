import { View } from 'react-native';
import { tw } from '../../constants/theme';
import AppText from './AppText';
import Touchable from './Touchable';

export default function Segmented({ label, options, value, disabled, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={tw`flex-row rounded-2xl bg-gray-100 p-1`}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={tw.style(
              'min-h-11 flex-1 items-center justify-center rounded-xl px-1',
              isSelected && 'border border-green-700 bg-white',
            )}
          >
            <AppText
              variant="strong"
              color={isSelected ? 'green-800' : 'gray-600'}
              style={tw`text-center`}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
