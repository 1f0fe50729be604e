import truncate from 'lodash/truncate';
import { useConversationPartner, useUnsentMessages } from '../../hooks/useChat';
import { ListRow, SheetTrigger } from '../ui';
import MessageMenu from './MessageMenu';

function UnsentMessageRow({ message }) {
  const partner = useConversationPartner(message.conversationId);
  const hasFailed = message.status === 'failed';
  return (
    <SheetTrigger
      as={ListRow}
      icon={hasFailed ? 'alert' : 'time'}
      tone={hasFailed ? 'danger' : 'warning'}
      title={`${hasFailed ? 'Not sent' : 'Sending'} to ${partner.id ? partner.gamerTag : 'a tournament chat'}`}
      subtitle={truncate(message.body, { length: 60 })}
      sheetTitle="Your message"
      renderPanel={(close) => <MessageMenu message={message} isOwn onClose={close} />}
    />
  );
}

/** Keeps queued messages reachable, even when their conversation is not. */
export default function UnsentMessages() {
  return useUnsentMessages().map((message) => (
    <UnsentMessageRow key={message.clientId} message={message} />
  ));
}
