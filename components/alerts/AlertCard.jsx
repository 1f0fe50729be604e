import { View } from 'react-native';
import { tw } from '../../constants/theme';
import { useAlertOpener } from '../../hooks/useNotifications';
import { AppText, Card, IconDisc, Pill, Timestamp } from '../ui';

const ICONS_BY_KIND = {
  fixture: 'calendar',
  proposal: 'swap-horizontal',
  attention: 'alert',
  tournament: 'trophy',
  report: 'document-text',
  dispute: 'flag',
  result: 'football',
  reminder: 'alarm',
  checkIn: 'game-controller',
  message: 'chatbubble',
  moderation: 'shield',
};

export default function AlertCard({ alert }) {
  const openAlert = useAlertOpener();
  return (
    <Card
      onPress={() => openAlert({ ...alert.subject, kind: alert.kind, alertId: alert.id })}
      style={tw.style('flex-row', !alert.isRead && 'border-green-200 bg-green-50')}
    >
      <IconDisc icon={ICONS_BY_KIND[alert.kind]} />
      <View style={tw`flex-1 gap-0.5`}>
        <AppText variant="strong">{alert.title}</AppText>
        <AppText variant="meta">{alert.body}</AppText>
      </View>
      <View style={tw`items-end gap-1`}>
        <Timestamp instant={alert.createdAt} />
        {!alert.isRead && <Pill label="New" tone="danger" />}
      </View>
    </Card>
  );
}
