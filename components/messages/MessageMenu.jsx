import { router } from 'expo-router';
import { getPlayerPath } from '../../constants/paths';
import { useAccount } from '../../context/account';
import { reportMessageSchema } from '../../league/schemas/chat';
import { copyText } from '../../utils/clipboard';
import AbuseReportForm from '../moderation/AbuseReportForm';
import { ConfirmPanel, Menu } from '../ui';

export default function MessageMenu({ message, isOwn, canModerate, onClose }) {
  const { messageQueue } = useAccount();
  const input = { conversationId: message.conversationId, messageId: message.clientId };
  const hasFailed = message.status === 'failed';
  const isStored = !hasFailed && message.status !== 'pending';
  const options = [
    { icon: 'copy', label: 'Copy text', onSelect: () => copyText(message.body) },
    hasFailed && {
      icon: 'refresh',
      label: 'Try again',
      description: 'You may no longer be able to write here, or you sent too many at once.',
      onSelect: () => messageQueue.retry(message.clientId),
    },
    !isStored && {
      icon: 'trash',
      tone: 'danger',
      label: 'Discard',
      onSelect: () => messageQueue.discard(message.clientId),
    },
    !isOwn && {
      icon: 'person',
      label: 'View profile',
      description: 'Follow or block this player',
      onSelect: () => router.push(getPlayerPath(message.senderId)),
    },
    !isOwn && {
      icon: 'flag',
      label: 'Report message',
      renderPanel: () => (
        <AbuseReportForm
          action="reportMessage"
          schema={reportMessageSchema}
          input={input}
          onClose={onClose}
        />
      ),
    },
    isStored &&
      (isOwn || canModerate) && {
        icon: 'trash',
        tone: 'danger',
        label: 'Delete message',
        renderPanel: () => (
          <ConfirmPanel
            message="The message is deleted for everyone in this chat."
            confirmLabel="Delete"
            action="deleteMessage"
            input={input}
            onClose={onClose}
          />
        ),
      },
  ];
  return <Menu options={options} onClose={onClose} />;
}
