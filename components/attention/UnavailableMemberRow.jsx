import { useConversationOpener } from '../../hooks/useChat';
import { useProfile } from '../../hooks/useSession';
import PaintWeekNotice from '../availability/PaintWeekNotice';
import { Avatar, Card, ListRow } from '../ui';

export default function UnavailableMemberRow({ membership }) {
  const profile = useProfile();
  const conversationOpener = useConversationOpener();
  if (membership.userId === profile.id) return <PaintWeekNotice />;
  return (
    <Card isFlush>
      <ListRow
        leading={<Avatar player={membership} />}
        title={membership.gamerTag}
        subtitle="Ask them to paint their week"
        onPress={() => conversationOpener.run({ userId: membership.userId })}
      />
    </Card>
  );
}
