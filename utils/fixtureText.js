import {
  formatScore,
  getOpenProposal,
  getOpponentTag,
  isLive,
  isOverdue,
} from '../league/fixtures/fixture';
import { listNextSteps } from '../league/fixtures/nextStep';
import { AUTO_CONFIRM_DELAY_MS, AUTO_CONFIRM_HOURS } from '../league/fixtures/timeLimits';
import { BOOKING_HORIZON_DAYS } from '../league/scheduling/planner';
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

/** `viewer` is `{ userId, hasOwnSlots }`. The two players are addressed directly. */
export function describeUnscheduledReason(fixture, { userId, hasOwnSlots }) {
  const isPlayer = fixture.playerIds.includes(userId);
  const opponentTag = getOpponentTag(fixture, userId);
  switch (fixture.blockedReason) {
    case 'no-availability':
      if (isPlayer && !hasOwnSlots) return 'You haven’t painted your week yet.';
      return `${isPlayer ? opponentTag : 'A player'} hasn’t painted their week yet.`;
    case 'no-shared-time':
      return `${isPlayer ? `You and ${opponentTag}` : 'The players'} are never free together for long enough.`;
    case 'no-room':
      return 'No shared time is left before the deadline, after other matches, away dates and pace.';
    default:
      return fixture.nextPlanAt
        ? `The first free time is over ${BOOKING_HORIZON_DAYS} days away. It will book itself.`
        : 'Looking for a time…';
  }
}

export const quoteDisputeReason = (fixture) => `“${fixture.history.at(-1).reason}”`;

export function describeAutoConfirm({ reportedAt }, now) {
  return `Confirms itself in ${formatDuration(reportedAt + AUTO_CONFIRM_DELAY_MS - now)}`;
}

const PROMPTS_BY_STEP = {
  answerReport: 'Review',
  answerProposal: 'Answer',
  checkIn: 'Check in',
  claimWalkover: 'Claim',
  findTime: 'Find a time',
  decideDispute: 'Decide',
  resolveUnplayed: 'Settle',
};

/** The link text of a card whose fixture has something for the viewer to do. */
export function getCardPrompt(context) {
  const [step] = listNextSteps(context);
  return step === 'play' && isOverdue(context.fixture, context.now)
    ? 'Report'
    : PROMPTS_BY_STEP[step];
}

/** `viewer` is `{ userId, timeZone, hasOwnSlots }`. */
export function describeCardFooter(fixture, viewer, now) {
  const { userId, timeZone } = viewer;
  const proposal = fixture.playerIds.includes(userId) && getOpenProposal(fixture, now);
  if (proposal) {
    const bookedTime = fixture.scheduledAt
      ? `${formatKickOff(fixture.scheduledAt, timeZone)}\n`
      : '';
    return `${bookedTime}Proposed: ${proposal.isPlayNow ? 'play now' : formatKickOff(proposal.kickOffAt, timeZone)}`;
  }
  switch (fixture.status) {
    case 'unscheduled':
      return describeUnscheduledReason(fixture, viewer);
    case 'reported':
      return describeAutoConfirm(fixture, now);
    case 'disputed':
      return 'Needs an admin’s decision';
    case 'void':
      return 'Doesn’t count in the table';
    default:
      return formatKickOff(fixture.calendarAt, timeZone);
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
    autoConfirmed: `${score} was confirmed after ${AUTO_CONFIRM_HOURS} hours`,
    conceded: `${actorTag} conceded`,
    resultSet: `${actorTag} set the result to ${score}`,
    corrected: `${actorTag} corrected the result to ${score}`,
    voided: `${actorTag} voided the match`,
    playerLeft: 'Void: a player left the division',
    playerReturned: 'Reopened: the player came back',
    proposalWithdrawn: `${actorTag} withdrew a proposed time`,
    proposalExpired: 'A proposed time expired',
    seasonClosed: 'Void: the season closed first',
  };
  return textsByType[entry.type];
}
