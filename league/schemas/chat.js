import * as z from 'zod/mini';
import { LIMITS } from '../limits.js';
import { defineText, documentId, reason } from './fields.js';

export const messageBodySchema = defineText('A message', LIMITS.messageLength);
export const userIdSchema = z.object({ userId: documentId });
export const messageIdSchema = z.object({ conversationId: documentId, messageId: documentId });
export const reportMessageSchema = z.extend(messageIdSchema, { reason });
export const reportProfileSchema = z.extend(userIdSchema, { reason });

export const resolveAbuseReportSchema = z.object({
  reportId: documentId,
  outcome: z.enum(['dismiss', 'remove', 'suspend'], 'Choose what to do with the report.'),
});
