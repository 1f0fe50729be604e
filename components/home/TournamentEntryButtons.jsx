import { router } from 'expo-router';
import { View } from 'react-native';
import { PATHS } from '../../constants/paths';
import { tw } from '../../constants/theme';
import { Button } from '../ui';

export default function TournamentEntryButtons() {
  return (
    <View style={tw`flex-row flex-wrap gap-3`}>
      <Button
        label="Create"
        icon="add"
        style={tw`grow`}
        onPress={() => router.push(PATHS.createTournament)}
      />
      <Button
        label="Join with code"
        icon="key-outline"
        variant="secondary"
        style={tw`grow`}
        onPress={() => router.push(PATHS.joinTournament)}
      />
    </View>
  );
}
