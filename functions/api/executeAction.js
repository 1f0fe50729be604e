import { assertRule, RuleViolation } from '../../league/ruleViolation.js';
import { loadProfile } from '../accounts/profiles.js';
import { enforceRateLimit } from './rateLimits.js';

function parseInput(schema, data) {
  const result = schema.safeParse({ ...data });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new RuleViolation(issue.message, { code: 'invalid-argument', field: issue.path.join('.') });
}

/**
 * Runs an action, `{ schema, execute, rateLimit?, requiresProfile? }`, for a callable request:
 * authentication, input validation and the rate limit first, then `execute`.
 */
export async function executeAction(backend, action, { auth, data }) {
  const { schema, execute, rateLimit = 'general', requiresProfile = true } = action;
  assertRule(auth, 'Sign in first.', { code: 'unauthenticated' });
  const input = parseInput(schema, data);
  const [user] = await Promise.all([
    requiresProfile ? loadProfile(backend.store, auth.uid) : { id: auth.uid },
    rateLimit &&
      enforceRateLimit(backend.store, {
        userId: auth.uid,
        bucket: rateLimit,
        now: backend.clock.getNow(),
      }),
  ]);
  return (await execute({ backend, user, input, token: auth.token })) ?? {};
}
