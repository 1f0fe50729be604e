import LegalLinks from '../../components/legal/LegalLinks';
import AccountSection from '../../components/settings/AccountSection';
import NotificationSection from '../../components/settings/NotificationSection';
import PlayingSection from '../../components/settings/PlayingSection';
import { Screen, ScrollBody } from '../../components/ui';

export default function SettingsScreen() {
  return (
    <Screen title="Settings">
      <ScrollBody>
        <NotificationSection />
        <PlayingSection />
        <AccountSection />
        <LegalLinks />
      </ScrollBody>
    </Screen>
  );
}
