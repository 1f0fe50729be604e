import { useLocalSearchParams } from 'expo-router';
import { ScrollView, View } from 'react-native';
import ProfileRedirect from '../../components/auth/ProfileRedirect';
import WelcomeHero from '../../components/auth/WelcomeHero';
import { Card, ListRow } from '../../components/ui';
import { tw } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';

export default function WelcomeScreen() {
  const { invited } = useLocalSearchParams();
  const bottomInset = useBottomInset();
  return (
    <ScrollView
      role="main"
      bounces={false}
      style={tw`bg-gray-50`}
      contentContainerStyle={tw.style('grow', { paddingBottom: bottomInset + 16 })}
    >
      <ProfileRedirect />
      <WelcomeHero isInvited={Boolean(invited)} />
      <View style={tw`-mt-8 px-4`}>
        <Card isFlush style={tw`rounded-3xl py-3`}>
          <ListRow
            icon="brush"
            title="1. Paint your week"
            subtitle="Once, for every league you’re in."
          />
          <ListRow
            icon="calendar"
            title="2. Matches book themselves"
            subtitle="As soon as you and a rival are both free."
          />
          <ListRow
            icon="trophy"
            title="3. Play and report"
            subtitle="A screenshot, a tap, and the table is live."
          />
        </Card>
      </View>
    </ScrollView>
  );
}
