import { assertPermitted, assertRule } from './ruleViolation.js';

export const isOwner = (tournament, userId) => tournament.ownerId === userId;

/** `adminIds` includes the owner. */
export const isAdmin = (tournament, userId) => tournament.adminIds.includes(userId);

export const isMember = (tournament, userId) => tournament.memberIds.includes(userId);

export const ADMIN_REQUIRED_MESSAGE = 'Only an admin can do that.';

const ROLE_CHECKS = {
  owner: { hasRole: isOwner, message: 'Only the owner can do that.' },
  admin: { hasRole: isAdmin, message: ADMIN_REQUIRED_MESSAGE },
  member: { hasRole: isMember, message: 'Only a member can do that.' },
};

/** Why `userId` lacks `role`, or null when they have it. */
export function getRoleRefusal(tournament, userId, role) {
  const { hasRole, message } = ROLE_CHECKS[role];
  return hasRole(tournament, userId) ? null : message;
}

export function assertRole(tournament, userId, role) {
  const refusal = getRoleRefusal(tournament, userId, role);
  assertPermitted(!refusal, refusal);
}

export function assertNotFinished(tournament) {
  assertRule(tournament.status !== 'finished', 'This tournament has ended.');
}

/** Why the admin `actorId` may not remove `userId`, or null when permitted. */
export function getRemovalRefusal(tournament, actorId, userId) {
  if (isOwner(tournament, userId)) return 'The owner can’t be removed.';
  if (isAdmin(tournament, userId) && !isOwner(tournament, actorId)) {
    return 'Only the owner can remove an admin.';
  }
  return null;
}
