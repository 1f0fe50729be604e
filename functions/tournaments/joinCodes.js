import { randomInt } from 'node:crypto';
import { generateJoinCode } from '../../league/joinCodes.js';

/** Replaces the tournament's join code with an unused one and returns it. */
export async function issueJoinCode(transaction, tournamentId) {
  const internals = await transaction.getDocument('tournamentInternals', tournamentId);
  let code = generateJoinCode(randomInt);
  while (await transaction.getDocument('joinCodes', code)) code = generateJoinCode(randomInt);
  if (internals) transaction.deleteDocument('joinCodes', internals.code);
  transaction.saveDocument('joinCodes', { id: code, tournamentId });
  transaction.saveDocument('tournamentInternals', { ...internals, id: tournamentId, code });
  return code;
}
