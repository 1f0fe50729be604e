import TabNavigator from '../../components/shell/TabNavigator';
import { usePushDelivery } from '../../hooks/usePush';
import { usePendingInvite } from '../../hooks/usePendingInvite';

export default function TabsLayout() {
  usePushDelivery();
  usePendingInvite();
  return <TabNavigator />;
}
