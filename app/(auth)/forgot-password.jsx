import { useState } from 'react';
import EmailField from '../../components/auth/EmailField';
import { AppText, Notice, Screen, ScrollBody, SubmitButton } from '../../components/ui';
import { usePasswordResetForm } from '../../hooks/useAuthForms';

export default function ForgotPasswordScreen() {
  const [sentEmail, setSentEmail] = useState(null);
  const form = usePasswordResetForm((_, { email }) => setSentEmail(email));
  return (
    <Screen title="Reset your password">
      <ScrollBody>
        <AppText>Enter your email and we’ll send you a link to choose a new password.</AppText>
        <EmailField form={form} enterKeyHint="send" onSubmitEditing={form.submit} />
        <SubmitButton form={form} label="Send reset link" />
        {sentEmail && (
          <Notice
            tone="success"
            title="Check your inbox"
            message={`If ${sentEmail} has an account, a link is on its way.`}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
