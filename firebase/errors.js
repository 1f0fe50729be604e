import { RuleViolation } from '../league/ruleViolation';

const CONNECTION_MESSAGE = 'Can’t reach Matchnight. Check your connection and try again.';
const WRONG_CREDENTIALS = { field: 'password', message: 'Wrong email or password.' };

const DESCRIPTIONS_BY_CODE = {
  'auth/email-already-in-use': {
    field: 'email',
    message: 'That email already has an account. Sign in instead.',
  },
  'auth/invalid-email': { field: 'email', message: 'Enter a valid email address.' },
  'auth/weak-password': { field: 'password', message: 'That password is too easy to guess.' },
  'auth/password-does-not-meet-requirements': {
    field: 'password',
    message: 'Use a longer password with letters and digits.',
  },
  'auth/invalid-credential': WRONG_CREDENTIALS,
  'auth/wrong-password': WRONG_CREDENTIALS,
  'auth/user-not-found': WRONG_CREDENTIALS,
  'auth/user-disabled': { message: 'This account is suspended. Contact support.' },
  'auth/too-many-requests': { message: 'Too many attempts. Wait a few minutes and try again.' },
  'auth/network-request-failed': { message: CONNECTION_MESSAGE },
  // The Functions SDK reports a failed network request as "internal".
  'functions/internal': { message: CONNECTION_MESSAGE },
  'functions/unavailable': { message: CONNECTION_MESSAGE },
  'functions/deadline-exceeded': { message: CONNECTION_MESSAGE },
  unavailable: { message: CONNECTION_MESSAGE },
};

/** Maps any error to `{ message, field? }` for display. */
export function describeError(error) {
  if (error instanceof RuleViolation) return { message: error.message, field: error.field };
  return DESCRIPTIONS_BY_CODE[error?.code] ?? { message: 'Something went wrong. Try again.' };
}

export const isPermissionDenied = (error) => error?.code === 'permission-denied';
