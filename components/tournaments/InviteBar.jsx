import { View } from 'react-native';
import { getInvitePath } from '../../constants/paths';
import { tw } from '../../constants/theme';
import { useServices } from '../../context/services';
import { useRequest } from '../../hooks/useRequest';
import { useJoinCode } from '../../hooks/useTournaments';
import { copyText } from '../../utils/clipboard';
import { shareText } from '../../utils/sharing';
import { describeOccupancy } from '../../utils/tournamentText';
import { AppText, Button, Icon, Touchable } from '../ui';

export default function InviteBar({ tournament }) {
  const { webUrl } = useServices().operator;
  const code = useJoinCode(tournament);
  const sharing = useRequest(() =>
    shareText(
      `Join ${tournament.name} on Matchnight with the code ${code}: ${new URL(getInvitePath(code), webUrl)}`,
    ),
  );
  if (!code)
    return (
      <AppText variant="strong" color="white" style={tw`py-3`}>
        {describeOccupancy(tournament)}
      </AppText>
    );
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      <Touchable
        aria-label={`Copy join code ${code}`}
        onPress={() => copyText(code)}
        style={tw`min-h-11 grow flex-row items-center gap-2 rounded-xl bg-black/25 px-3`}
      >
        <AppText variant="eyebrow" color="white">
          Code
        </AppText>
        <AppText variant="title" color="white" style={tw`grow tracking-widest text-xl`}>
          {code}
        </AppText>
        <Icon name="copy-outline" size={18} color="white" />
      </Touchable>
      <Button
        label="Invite"
        icon="share-outline"
        variant="onDark"
        isCompact
        onPress={sharing.run}
      />
    </View>
  );
}
