import { TextInput } from 'react-native';
import { MAX_FONT_SCALE, tw } from '../../constants/theme';

export default function Input({ isInvalid, style, ...inputProps }) {
  return (
    <TextInput
      placeholderTextColor={tw.color('gray-500')}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      style={[
        tw.style(
          'min-h-12 rounded-xl border bg-white px-3.5 py-3 font-body text-[16px] text-gray-900',
          isInvalid ? 'border-red-700' : 'border-gray-300',
        ),
        style,
      ]}
    />
  );
}
