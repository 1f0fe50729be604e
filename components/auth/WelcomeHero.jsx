import { router } from 'expo-router';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PATHS } from '../../constants/paths';
import { tw } from '../../constants/theme';
import { AppText, Button, Wordmark } from '../ui';

export default function WelcomeHero({ isInvited }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={tw.style(
        'grow justify-between gap-8 overflow-hidden rounded-b-[44px] bg-green-900 px-6 pb-14',
        { paddingTop: insets.top + 24 },
      )}
    >
      <View style={tw`absolute -right-24 top-6 h-64 w-64 rounded-full border-2 border-white/10`} />
      <View style={tw`absolute bottom-0 right-8 top-0 w-0.5 bg-white/10`} />
      <Wordmark />
      <Animated.View entering={FadeInDown.duration(400)} style={tw`gap-3`}>
        <AppText variant="display" color="white" style={tw`text-4xl`}>
          The league that{' '}
          <AppText variant="display" color="green-400" style={tw`text-4xl`}>
            runs itself.
          </AppText>
        </AppText>
        <AppText color="green-100">
          {isInvited
            ? 'You’ve been invited to a league. Create an account or sign in to join it.'
            : 'Fixtures, results and tables for your football game, with nobody chasing anybody.'}
        </AppText>
      </Animated.View>
      <View style={tw`gap-3`}>
        <Button label="Create account" variant="onDark" onPress={() => router.push(PATHS.signUp)} />
        <Button
          label="Sign in"
          variant="onDarkSecondary"
          onPress={() => router.push(PATHS.signIn)}
        />
      </View>
    </View>
  );
}
