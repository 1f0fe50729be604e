import { router } from 'expo-router';
import EmailField from '../../components/auth/EmailField';
import PasswordField from '../../components/auth/PasswordField';
import ProfileRedirect from '../../components/auth/ProfileRedirect';
import { Button, Screen, ScrollBody, SubmitButton } from '../../components/ui';
import { PATHS } from '../../constants/paths';
import { useServices } from '../../context/services';
import { useSignInForm } from '../../hooks/useAuthForms';

export default function SignInScreen() {
  const { SignInAccessory } = useServices();
  const form = useSignInForm();
  return (
    <Screen title="Welcome back">
      <ProfileRedirect />
      <ScrollBody>
        <EmailField form={form} nextField="password" />
        <PasswordField form={form} />
        <SubmitButton form={form} label="Sign in" />
        <Button
          label="Forgot your password?"
          variant="link"
          onPress={() => router.push(PATHS.forgotPassword)}
        />
        {SignInAccessory && <SignInAccessory />}
      </ScrollBody>
    </Screen>
  );
}
