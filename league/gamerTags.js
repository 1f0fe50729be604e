export const DELETED_GAMER_TAG = 'Deleted player';

export function normalizeGamerTag(text) {
  return text.normalize('NFKC').trim().replace(/ +/g, ' ');
}

/** The document id under which a normalized tag is claimed. */
export function getGamerTagKey(gamerTag) {
  // Greek has two lower-case sigmas.
  return gamerTag.toLowerCase().replace(/ς/g, 'σ');
}
