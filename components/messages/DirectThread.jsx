import { useBlockedIds, useReadReceipt } from '../../hooks/useChat';
import Thread from './Thread';

function getLockReason(partner, blockedIds) {
  if (partner.isDeleted) return 'This player deleted their account.';
  return blockedIds?.includes(partner.id)
    ? 'You blocked this player. Unblock them on their profile to write.'
    : null;
}

export default function DirectThread({ conversation, partner }) {
  const blockedIds = useBlockedIds().data;
  useReadReceipt(conversation);
  return (
    <Thread conversationId={conversation.id} lockReason={getLockReason(partner, blockedIds)} />
  );
}
