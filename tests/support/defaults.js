export const NOW = Date.parse('2027-01-11T12:00:00Z');

export const LONDON = 'Europe/London';

export const [SUNDAY, MONDAY, TUESDAY, WEDNESDAY, THURSDAY] = [0, 1, 2, 3, 4];

export const SEED = Number(process.env.SEED ?? 20270111);

export const TOURNAMENT_SETTINGS = {
  name: 'Test League',
  colorHex: '#15803d',
  gameTitle: 'Test Football',
  divisionCount: 1,
  divisionCapacity: 4,
  legs: 1,
  promoteCount: 1,
  matchMinutes: 30,
  deadline: '2027-03-31',
};

export const toIso = (instant) => (instant === null ? null : new Date(instant).toISOString());
