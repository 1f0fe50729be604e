import { View } from 'react-native';
import { OUTCOME_COLORS, tw } from '../../constants/theme';
import { AppText } from '../ui';

/** `form` is a string of W, D and L. */
export default function FormGuide({ form }) {
  return (
    <View style={tw`flex-row gap-0.5`}>
      {[...form].map((outcome, index) => (
        <View
          key={index}
          style={tw`h-4 w-4 items-center justify-center rounded bg-${OUTCOME_COLORS[outcome]}`}
        >
          <AppText
            variant="label"
            color="white"
            allowFontScaling={false}
            style={tw`text-[11px] leading-[14px]`}
          >
            {outcome}
          </AppText>
        </View>
      ))}
    </View>
  );
}
