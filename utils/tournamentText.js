export function describeTournamentStatus({ status, seasonNumber }) {
  if (status === 'draft') return { label: 'Draft', tone: 'warning' };
  return status === 'active'
    ? { label: `Season ${seasonNumber}`, tone: 'success' }
    : { label: 'Ended', tone: 'neutral' };
}

export function describeOccupancy({ memberIds, divisionCount, divisionCapacity }) {
  return `${memberIds.length} of ${divisionCount * divisionCapacity} players`;
}
