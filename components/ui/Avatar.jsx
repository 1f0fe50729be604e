import { View } from 'react-native';
import { tw } from '../../constants/theme';
import AppText from './AppText';
import Thumbnail from './Thumbnail';

export default function Avatar({ player, size = 40 }) {
  const [initial = ''] = player.gamerTag;
  return (
    <View
      aria-hidden
      style={tw.style('items-center justify-center overflow-hidden rounded-full bg-green-100', {
        width: size,
        height: size,
      })}
    >
      <AppText
        variant="title"
        color="green-800"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </AppText>
      {player.avatarUrl && <Thumbnail imageUrl={player.avatarUrl} />}
    </View>
  );
}
