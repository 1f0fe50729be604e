/** Size limits shared by forms and the server. firestore.rules repeats those of client writes. */
export const LIMITS = {
  gamerTagLength: { min: 3, max: 20 },
  passwordLength: { min: 8, max: 128 },
  nameLength: { min: 3, max: 40 },
  gameTitleLength: { min: 1, max: 60 },
  divisionNameLength: { min: 1, max: 30 },
  houseRulesLength: { min: 0, max: 2000 },
  reasonLength: { min: 1, max: 500 },
  bioLength: { min: 0, max: 160 },
  inGameIdLength: { min: 0, max: 40 },
  messageLength: { min: 1, max: 1000 },
  streamUrlLength: 300,

  divisionCount: { min: 1, max: 5 },
  divisionCapacity: { min: 4, max: 20 },
  legs: { min: 1, max: 2 },
  promoteCount: { min: 0, max: 3 },
  matchMinutes: { min: 15, max: 90 },
  seasonYears: 3,

  goals: { min: 0, max: 30 },
  adjustmentPoints: { min: -99, max: 99 },
  adjustmentsPerTable: 100,
  screenshotsPerReport: 3,
  playerChangesPerFixture: 60,
  changesPerFixture: 200,

  imageBytes: 8 * 1024 * 1024,
  imagePixels: 52_000_000,

  awayRanges: 10,
  maxPerWeek: { min: 1, max: 14 },
  breakMinutes: { min: 0, max: 240 },

  tournamentsPerPlayer: 30,
  followsPerPlayer: 150,
  devicesPerPlayer: 10,
  queuedMessages: 200,
};

const FIVE_MINUTES_MS = 5 * 60_000;
const ONE_HOUR_MS = 60 * 60_000;

/** Requests per account in a fixed window. `general` fits a 1,900-fixture season entered in a row. */
export const RATE_LIMITS = {
  general: { maxCount: 5000, windowMs: ONE_HOUR_MS },
  join: { maxCount: 40, windowMs: ONE_HOUR_MS },
  create: { maxCount: 60, windowMs: ONE_HOUR_MS },
  upload: { maxCount: 150, windowMs: ONE_HOUR_MS },
  contact: { maxCount: 120, windowMs: ONE_HOUR_MS },
  planning: { maxCount: 500, windowMs: ONE_HOUR_MS },
  export: { maxCount: 60, windowMs: ONE_HOUR_MS },
  availability: { maxCount: 300, windowMs: ONE_HOUR_MS },
  message: { maxCount: 300, windowMs: FIVE_MINUTES_MS },
};

/** Firestore's limit for the values of an array-contains-any filter. */
export const MAX_FILTER_VALUES = 30;
