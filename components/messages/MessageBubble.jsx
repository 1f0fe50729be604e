import { View } from 'react-native';
import { tw } from '../../constants/theme';
import { usePlayerSummary } from '../../hooks/usePlayers';
import { useProfile } from '../../hooks/useSession';
import { toLocalDate } from '../../league/time';
import { formatClockTime, formatDayHeading } from '../../utils/timeText';
import { AppText, SheetTrigger, Touchable } from '../ui';
import MessageMenu from './MessageMenu';

const STATUS_LABELS = { pending: 'Pending', failed: 'Failed. Tap for options' };

const APPEARANCES = {
  own: { classes: 'self-end rounded-br-md bg-green-700', textColor: 'white' },
  failed: { classes: 'self-end rounded-br-md bg-red-700', textColor: 'white' },
  received: { classes: 'self-start rounded-bl-md bg-gray-100', textColor: 'gray-800' },
};

export default function MessageBubble({ message, previousMessage, isGroup, canModerate }) {
  const { id: userId, timeZone } = useProfile();
  const sender = usePlayerSummary(message.senderId);
  const isOwn = message.senderId === userId;
  const { classes, textColor } =
    APPEARANCES[message.status] ?? APPEARANCES[isOwn ? 'own' : 'received'];
  const date = toLocalDate(message.createdAt, timeZone);
  const isFirstOfDay =
    !previousMessage?.createdAt || toLocalDate(previousMessage.createdAt, timeZone) !== date;
  return (
    <View style={tw`px-3 pb-1.5`}>
      {isFirstOfDay && (
        <AppText variant="eyebrow" style={tw`py-3 text-center`}>
          {formatDayHeading(date)}
        </AppText>
      )}
      <SheetTrigger
        as={Touchable}
        disabled={message.isDeleted}
        sheetTitle={isOwn ? 'Your message' : `Message from ${sender.gamerTag}`}
        renderPanel={(close) => (
          <MessageMenu message={message} isOwn={isOwn} canModerate={canModerate} onClose={close} />
        )}
        style={tw.style('max-w-[84%] rounded-2xl px-3 py-1.5', classes)}
      >
        {isGroup && !isOwn && (
          <AppText variant="label" color="green-800">
            {sender.gamerTag}
          </AppText>
        )}
        <AppText color={textColor} style={message.isDeleted && tw`italic`}>
          {message.isDeleted ? 'Message deleted' : message.body}
        </AppText>
        <AppText color={textColor} style={tw`self-end text-xs`}>
          {STATUS_LABELS[message.status] ?? formatClockTime(message.createdAt, timeZone)}
        </AppText>
      </SheetTrigger>
    </View>
  );
}
