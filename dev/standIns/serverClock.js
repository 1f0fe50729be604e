import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';

/** A movable clock. Its offset is in a file because the emulator runs each function in its own process. */
export function createMovableClock(offsetFile) {
  return {
    getNow: () =>
      Date.now() + (existsSync(offsetFile) ? Number(readFileSync(offsetFile, 'utf8')) : 0),
    /** Null restores the system time. */
    setNow(instant) {
      writeFileSync(`${offsetFile}.next`, String(instant === null ? 0 : instant - Date.now()));
      renameSync(`${offsetFile}.next`, offsetFile);
    },
  };
}
