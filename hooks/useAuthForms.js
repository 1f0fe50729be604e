import { useServices } from '../context/services';
import { callAction } from '../firebase/actions';
import { requestPasswordReset, signIn, signUp, verifyPassword } from '../firebase/auth';
import * as schemas from '../league/schemas/accounts';
import { getDeviceTimeZone } from '../utils/timeZones';
import { useRequestForm } from './useRequestForm';

export function useSignUpForm() {
  const { client } = useServices();
  return useRequestForm({
    schema: schemas.signUpSchema,
    defaultValues: { gamerTag: '', email: '', password: '', timeZone: getDeviceTimeZone() },
    sendRequest: (values) => signUp(client, values),
  });
}

export function useGamerTagForm() {
  const { client } = useServices();
  return useRequestForm({
    schema: schemas.createProfileSchema,
    defaultValues: { gamerTag: '', timeZone: getDeviceTimeZone() },
    sendRequest: (values) => callAction(client, 'createProfile', values),
  });
}

export function useSignInForm() {
  const { client } = useServices();
  return useRequestForm({
    schema: schemas.signInSchema,
    defaultValues: { email: '', password: '' },
    sendRequest: (values) => signIn(client, values),
  });
}

export function usePasswordResetForm(onSuccess) {
  const { client } = useServices();
  return useRequestForm({
    schema: schemas.emailSchema,
    defaultValues: { email: '' },
    sendRequest: ({ email }) => requestPasswordReset(client, email),
    onSuccess,
  });
}

/** useSessionCleanup signs out once the profile is gone. */
export function useAccountDeletionForm() {
  const { client } = useServices();
  async function deleteAccount({ password }) {
    await verifyPassword(client, password);
    await callAction(client, 'deleteAccount');
  }
  return useRequestForm({
    schema: schemas.passwordSchema,
    defaultValues: { password: '' },
    sendRequest: deleteAccount,
  });
}
