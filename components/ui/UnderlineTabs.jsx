import { View } from 'react-native';
import { tw } from '../../constants/theme';
import AppText from './AppText';
import Touchable from './Touchable';

export default function UnderlineTabs({ labels, selectedLabel, colorHex, onSelect }) {
  return (
    <View role="tablist" style={tw`flex-row border-b border-gray-200 bg-white px-2`}>
      {labels.map((label) => {
        const isSelected = label === selectedLabel;
        return (
          <Touchable
            key={label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(label)}
            style={tw.style('min-h-12 grow items-center justify-center border-b-[3px] pt-1', {
              borderColor: isSelected ? colorHex : 'transparent',
            })}
          >
            <AppText
              variant="label"
              color="gray-600"
              maxFontSizeMultiplier={1.3}
              style={isSelected && tw.style('font-heading', { color: colorHex })}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
