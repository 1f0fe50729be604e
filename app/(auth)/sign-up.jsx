import EmailField from '../../components/auth/EmailField';
import GamerTagField from '../../components/auth/GamerTagField';
import PasswordField from '../../components/auth/PasswordField';
import TimeZoneField from '../../components/auth/TimeZoneField';
import LegalLinks from '../../components/legal/LegalLinks';
import { AppText, Screen, ScrollBody, SubmitButton } from '../../components/ui';
import { tw } from '../../constants/theme';
import { useSignUpForm } from '../../hooks/useAuthForms';
import { LIMITS } from '../../league/limits';

export default function SignUpScreen() {
  const form = useSignUpForm();
  return (
    <Screen title="Create account">
      <ScrollBody>
        <GamerTagField form={form} nextField="email" />
        <EmailField form={form} nextField="password" />
        <PasswordField
          form={form}
          autoComplete="new-password"
          hint={`At least ${LIMITS.passwordLength.min} characters.`}
        />
        <TimeZoneField form={form} />
        <SubmitButton form={form} label="Sign up" />
        <AppText variant="meta" style={tw`text-center`}>
          By signing up you agree to the terms and the privacy policy.
        </AppText>
        <LegalLinks />
      </ScrollBody>
    </Screen>
  );
}
