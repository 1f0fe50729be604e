import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tw } from '../../constants/theme';
import { goBack } from '../../utils/navigation';
import AppText from './AppText';
import IconButton from './IconButton';

const GRADIENT_COLORS = ['rgba(0, 0, 0, 0)', 'rgba(0, 0, 0, 0.35)'];

/** `title` is a string or an element. */
export default function ScreenHeader({ title, subtitle, colorHex, isTab, actions, headerContent }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="banner"
      style={tw.style('pb-6', {
        paddingTop: insets.top,
        backgroundColor: colorHex ?? tw.color('green-900'),
      })}
    >
      {colorHex && (
        <LinearGradient
          colors={GRADIENT_COLORS}
          start={[0, 0]}
          end={[1, 1]}
          style={tw`absolute inset-0`}
        />
      )}
      <View style={tw`min-h-17 flex-row items-center gap-3 px-4 py-3`}>
        {!isTab && <IconButton icon="arrow-back" label="Back" variant="onDark" onPress={goBack} />}
        <View style={tw`flex-1`}>
          {typeof title === 'string' ? (
            <AppText
              variant="title"
              color="white"
              role="heading"
              numberOfLines={2}
              style={tw.style(isTab ? 'text-2xl' : 'leading-6')}
            >
              {title}
            </AppText>
          ) : (
            title
          )}
          {subtitle && (
            <AppText variant="meta" color="white" numberOfLines={1}>
              {subtitle}
            </AppText>
          )}
        </View>
        {actions && <View style={tw`flex-row gap-2`}>{actions}</View>}
      </View>
      {headerContent && <View style={tw`px-4 pb-4`}>{headerContent}</View>}
    </View>
  );
}
