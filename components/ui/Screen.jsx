import { View } from 'react-native';
import { MAX_HEADER_FONT_SCALE, tw } from '../../constants/theme';
import { MaxFontScaleContext } from '../../context/maxFontScale';
import OfflineBanner from './OfflineBanner';
import ScreenHeader from './ScreenHeader';

/** The header and the rounded sheet beneath it. */
export default function Screen({ children, ...headerProps }) {
  return (
    <View style={tw`flex-1 bg-gray-50`}>
      <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>
        <ScreenHeader {...headerProps} />
      </MaxFontScaleContext>
      <View role="main" style={tw`-mt-6 flex-1 overflow-hidden rounded-t-3xl bg-gray-50`}>
        <OfflineBanner />
        {children}
      </View>
    </View>
  );
}
