import * as z from 'zod/mini';
import { LIMITS } from '../limits.js';
import { defineInteger, documentId, instant, reason, requestId } from './fields.js';

const SCREENSHOT_MESSAGE = `Attach 1 to ${LIMITS.screenshotsPerReport} screenshots.`;

const goals = defineInteger('A score', LIMITS.goals);

const imageIds = z.array(documentId, SCREENSHOT_MESSAGE).check(
  z.maxLength(LIMITS.screenshotsPerReport, SCREENSHOT_MESSAGE),
  z.overwrite((ids) => [...new Set(ids)]),
);

export const fixtureIdSchema = z.object({ fixtureId: documentId });
export const evidenceIdSchema = z.object({ evidenceId: documentId });
export const scoreSchema = z.extend(fixtureIdSchema, { homeGoals: goals, awayGoals: goals });
export const setResultSchema = z.extend(scoreSchema, { isWalkover: z.optional(z.boolean()) });

export const reportResultSchema = z.extend(scoreSchema, {
  imageIds: imageIds.check(z.minLength(1, SCREENSHOT_MESSAGE)),
});

export const disputeResultSchema = z.extend(fixtureIdSchema, {
  reason,
  imageIds: z.optional(imageIds),
});

export const rescheduleSchema = z.extend(fixtureIdSchema, {
  excludeDay: z.optional(z.boolean()),
  requestId,
  kickOff: z.optional(instant),
});

/** An omitted `kickOff` means "play now" by the server's clock. */
export const proposeTimeSchema = z.extend(fixtureIdSchema, { kickOff: z.optional(instant) });

export const answerProposalSchema = z.extend(fixtureIdSchema, {
  kickOff: instant,
  accept: z.boolean('Accept or decline the proposal.'),
});
