import { tapTab } from './interactions.js';

/** Opens a league's tournament screen, by default as its owner and on the Table tab. */
export async function openTournament(
  openPlayerPage,
  { owner, tournamentId },
  { player = owner, tab } = {},
) {
  const page = await openPlayerPage(player, `/tournaments/${tournamentId}`);
  if (tab) await tapTab(page, tab);
  return page;
}
