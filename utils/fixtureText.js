import {
  AUTO_CONFIRM_DELAY_MS,
  formatScore,
  getOpenProposal,
  isLive,
  isOverdue,
} from '../league/fixtures/fixture';
import { formatKickOff } from '../league/time';
import { formatDuration } from './timeText';

export const FIXTURE_STATUSES = {
  unscheduled: { label: 'Not booked', tone: 'neutral' },
  scheduled: { label: 'Scheduled', tone: 'info' },
  reported: { label: 'Reported', tone: 'warning' },
  disputed: { label: 'Disputed', tone: 'danger' },
  confirmed: { label: 'Confirmed', tone: 'success' },
  void: { label: 'Void', tone: 'neutral' },
};

export function describeStatus(fixture, now) {
  if (isLive(fixture, now)) return { label: 'Live', tone: 'danger' };
  if (isOverdue(fixture, now)) return { label: 'Overdue', tone: 'warning' };
  if (fixture.status === 'confirmed' && fixture.isWalkover)
    return { label: 'Walkover', tone: 'success' };
  return FIXTURE_STATUSES[fixture.status];
}

const BLOCKED_REASONS = {
  'no-availability': 'A player hasn’t painted their week yet.',
  'no-shared-time': 'The players are never free together for long enough.',
  'no-room': 'No shared time is left before the deadline.',
};

export function describeUnscheduledReason({ blockedReason, nextPlanAt }) {
  if (blockedReason) return BLOCKED_REASONS[blockedReason];
  return nextPlanAt
    ? 'The first free time is over 14 days away. It will book itself.'
    : 'Looking for a time…';
}

export function describeAutoConfirm({ reportedAt }, now) {
  return `Confirms itself in ${formatDuration(reportedAt + AUTO_CONFIRM_DELAY_MS - now)}`;
}

export function describeProposedTime({ isPlayNow, kickOffAt }, timeZone) {
  return isPlayNow ? 'Play now' : formatKickOff(kickOffAt, timeZone);
}

/** A card's footer: one `fact`, and a `prompt` when the viewer has something to do. */
export function describeCardFooter(fixture, { id: userId, timeZone }, now) {
  const isPlayer = fixture.playerIds.includes(userId);
  const isResponder = fixture.responderId === userId;
  const proposal = isPlayer && getOpenProposal(fixture, now);
  if (proposal)
    return {
      fact: `Proposed: ${describeProposedTime(proposal, timeZone)}`,
      prompt: isResponder && 'Answer',
    };
  switch (fixture.status) {
    case 'unscheduled':
      return {
        fact: describeUnscheduledReason(fixture),
        prompt: isPlayer && 'Find a time',
      };
    case 'scheduled':
      return {
        fact: formatKickOff(fixture.scheduledAt, timeZone),
        prompt: isPlayer && isOverdue(fixture, now) && 'Report',
      };
    case 'reported':
      return { fact: describeAutoConfirm(fixture, now), prompt: isResponder && 'Review' };
    case 'disputed':
      return { fact: 'Waiting for an admin to decide' };
    case 'confirmed':
      return { fact: formatKickOff(fixture.calendarAt, timeZone) };
    default:
      return { fact: 'Doesn’t count in the table' };
  }
}

export function describeHistoryEntry(entry, actorTag, timeZone) {
  const score = formatScore(entry);
  const time = entry.scheduledAt && formatKickOff(entry.scheduledAt, timeZone);
  const textsByType = {
    booked: `Booked for ${time}`,
    agreed: `${actorTag} accepted ${time}`,
    declined: `${actorTag} declined a proposed time`,
    timeSet: `${actorTag} set the time to ${time}`,
    rescheduled: `${actorTag} asked for a new time`,
    checkedIn: `${actorTag} checked in`,
    reported: `${actorTag} reported ${score}`,
    walkoverClaimed: `${actorTag} claimed a walkover`,
    withdrawn: `${actorTag} withdrew the report`,
    disputed: `${actorTag} disputed it: “${entry.reason}”`,
    confirmed: `${actorTag} confirmed ${score}`,
    autoConfirmed: `${score} was confirmed after 48 hours`,
    conceded: `${actorTag} conceded`,
    resultSet: `${actorTag} set the result to ${score}`,
    corrected: `${actorTag} corrected the result to ${score}`,
    voided: `${actorTag} voided the match`,
    playerLeft: 'Void: a player left the division',
    seasonClosed: 'Void: the season closed first',
  };
  return textsByType[entry.type];
}
