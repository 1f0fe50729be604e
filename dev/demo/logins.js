const TIME_ZONES_BY_NAME = {
  Owner: 'Europe/London',
  Admin: 'Europe/London',
  Striker: 'Europe/Berlin',
  Keeper: 'Europe/London',
  Winger: 'Asia/Tokyo',
  Sweeper: 'Europe/Madrid',
  Playmaker: 'Europe/London',
  Fullback: 'Europe/Lisbon',
  Captain: 'Europe/London',
  Rookie: 'Europe/London',
  Spectator: 'America/New_York',
};

export const DEMO_LOGINS = Object.entries(TIME_ZONES_BY_NAME).map(([name, timeZone]) => ({
  gamerTag: `Demo ${name}`,
  email: `${name.toLowerCase()}@matchnight.example`,
  password: 'demo-password',
  timeZone,
}));
