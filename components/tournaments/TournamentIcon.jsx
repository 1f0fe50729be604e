import { View } from 'react-native';
import { tw } from '../../constants/theme';
import { Icon, Thumbnail } from '../ui';

export default function TournamentIcon({ tournament }) {
  return (
    <View
      aria-hidden
      style={tw.style(
        'h-11 w-11 items-center justify-center overflow-hidden rounded-xl border border-white/30',
        { backgroundColor: tournament.colorHex },
      )}
    >
      <Icon name="trophy" size={22} color="white" />
      {tournament.iconUrl && <Thumbnail imageUrl={tournament.iconUrl} />}
    </View>
  );
}
