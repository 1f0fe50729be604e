import { View } from 'react-native';
import { tw } from '../../constants/theme';
import { AppText, Icon } from '../ui';

export default function ChampionBanner({ table }) {
  const champion = table.rows.find((row) => row.userId === table.championId);
  if (!champion) return null;
  return (
    <View style={tw`overflow-hidden rounded-2xl bg-green-900 p-5`}>
      <Icon
        name="trophy"
        size={110}
        color="yellow-400"
        style={tw`absolute -bottom-5 -right-2 opacity-25`}
      />
      <AppText variant="eyebrow" color="green-200">
        {table.divisionName} champion
      </AppText>
      <AppText variant="display" color="white" style={tw`text-2xl`}>
        {champion.gamerTag}
      </AppText>
    </View>
  );
}
