import { Redirect } from 'expo-router';
import GamerTagField from '../../components/auth/GamerTagField';
import TimeZoneField from '../../components/auth/TimeZoneField';
import { AppText, Button, Screen, ScrollBody, SubmitButton } from '../../components/ui';
import { PATHS } from '../../constants/paths';
import { useGamerTagForm } from '../../hooks/useAuthForms';
import { useSession, useSignOut } from '../../hooks/useSession';

export default function ChooseGamerTagScreen() {
  const { status } = useSession();
  const form = useGamerTagForm();
  const signOut = useSignOut();
  if (status === 'signedOut') return <Redirect href={PATHS.welcome} />;
  return (
    <Screen isTab title="One last step">
      <ScrollBody>
        <AppText>Your account is ready. Choose the name that other players will see.</AppText>
        <GamerTagField form={form} enterKeyHint="go" onSubmitEditing={form.submit} />
        <TimeZoneField form={form} />
        <SubmitButton form={form} label="Continue" />
        <Button label="Sign out" variant="link" onPress={signOut.run} />
      </ScrollBody>
    </Screen>
  );
}
