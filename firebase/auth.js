import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
} from 'firebase/auth';
import { getGamerTagKey } from '../league/gamerTags';
import { assertValidField } from '../league/ruleViolation';
import { callAction } from './actions';
import { selectGamerTag } from './queries/players';
import { fetchData } from './reads';

export function subscribeToAuthUser({ auth }, onChange) {
  return onAuthStateChanged(auth, (user) =>
    onChange(user && { userId: user.uid, email: user.email }),
  );
}

export async function signUp(client, { email, password, gamerTag, timeZone }) {
  // Checked first, so that a taken tag doesn't leave an account without a profile.
  const claim = await fetchData(client, selectGamerTag(getGamerTagKey(gamerTag)));
  assertValidField(!claim, 'gamerTag', 'Gamer tag taken');
  const isRetry = client.auth.currentUser?.email === email;
  if (isRetry) await updatePassword(client.auth.currentUser, password);
  else await createUserWithEmailAndPassword(client.auth, email, password);
  await callAction(client, 'createProfile', { gamerTag, timeZone });
}

export const signIn = ({ auth }, { email, password }) =>
  signInWithEmailAndPassword(auth, email, password);

export const signOutUser = ({ auth }) => signOut(auth);

/** Succeeds for an unknown email too, so that the form doesn't reveal who has an account. */
export async function requestPasswordReset({ auth }, email) {
  try {
    await sendPasswordResetEmail(auth, email);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

export function verifyPassword({ auth: { currentUser } }, password) {
  return reauthenticateWithCredential(
    currentUser,
    EmailAuthProvider.credential(currentUser.email, password),
  );
}
