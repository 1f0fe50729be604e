import { tw } from '../../constants/theme';
import { AppText } from '../ui';

/** The platform and in-game ID by which an opponent finds this player. */
export default function GameIdentity({ player }) {
  const text = [player.platform, player.inGameId].filter(Boolean).join(' · ');
  return text ? (
    <AppText variant="meta" selectable style={tw`max-w-full text-center`}>
      {text}
    </AppText>
  ) : null;
}
