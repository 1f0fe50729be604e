import { View } from 'react-native';
import { TONES, tw } from '../../constants/theme';
import AppText from './AppText';

export default function Pill({ label, tone = 'neutral' }) {
  return (
    <View style={tw`rounded-full px-2.5 py-1 bg-${TONES[tone].tint}`}>
      <AppText variant="eyebrow" color={TONES[tone].text} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </View>
  );
}
