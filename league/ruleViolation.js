/** A refused request. `message` is user-facing; `code` is a Cloud Functions error code. */
export class RuleViolation extends Error {
  constructor(message, { code = 'failed-precondition', field, tournamentId } = {}) {
    super(message);
    this.name = 'RuleViolation';
    this.code = code;
    this.field = field;
    this.tournamentId = tournamentId;
  }
}

export function assertRule(condition, message, options) {
  if (!condition) throw new RuleViolation(message, options);
}

export function assertPermitted(condition, message) {
  assertRule(condition, message, { code: 'permission-denied' });
}

export function assertValidField(condition, field, message) {
  assertRule(condition, message, { code: 'invalid-argument', field });
}

export function requireFound(value, message) {
  assertRule(value, message, { code: 'not-found' });
  return value;
}
