import { listDivisionIds } from '../../league/documentIds.js';
import { LIMITS } from '../../league/limits.js';
import { assertRule } from '../../league/ruleViolation.js';
import { adjustPointsSchema, removeAdjustmentSchema } from '../../league/schemas/tournaments.js';
import { formatSignedNumber } from '../../league/text.js';
import { addTournamentAlert } from '../alerts/addAlert.js';
import { loadActiveMembership } from '../roster/memberships.js';
import { requireRole } from '../tournaments/access.js';
import { updateTable } from './tables.js';

async function adjustPoints(transaction, tournament, { user, input }) {
  const { userId, points, reason, requestId: id = transaction.generateId('standings') } = input;
  assertRule(tournament.status === 'active', 'Points can be adjusted once the season has started.');
  const { divisionId } = await loadActiveMembership(transaction, tournament, userId);
  await updateTable(transaction, tournament, divisionId, ({ adjustments }) => {
    if (adjustments.some((adjustment) => adjustment.id === id)) return {};
    assertRule(
      adjustments.length < LIMITS.adjustmentsPerTable,
      `A table can have at most ${LIMITS.adjustmentsPerTable} adjustments.`,
      { code: 'resource-exhausted' },
    );
    addTournamentAlert(
      transaction,
      tournament,
      userId,
      `An admin adjusted your points by ${formatSignedNumber(points)}: ${reason}`,
    );
    return {
      adjustments: [
        ...adjustments,
        { id, userId, points, reason, adminId: user.id, createdAt: transaction.now },
      ],
    };
  });
}

async function removeAdjustment(transaction, tournament, { input }) {
  assertRule(
    listDivisionIds(tournament).includes(input.divisionId),
    'That division isn’t in this tournament.',
  );
  await updateTable(transaction, tournament, input.divisionId, ({ adjustments }) => ({
    adjustments: adjustments.filter((adjustment) => adjustment.id !== input.adjustmentId),
  }));
}

export const adjustmentActions = {
  adjustPoints: { schema: adjustPointsSchema, execute: requireRole('admin', adjustPoints) },
  removeAdjustment: {
    schema: removeAdjustmentSchema,
    execute: requireRole('admin', removeAdjustment),
  },
};
