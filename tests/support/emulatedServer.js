import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import waitUntil from 'p-wait-for';
import { signUpPlayer } from '../../dev/demo/playerClient.js';
import { drawScreenshot } from '../../dev/demo/sampleData.js';
import { PROJECT_ID } from '../../dev/emulatorConfig.js';
import { runScheduledWork, setServerClock } from '../../dev/launcher/controls.js';
import { LONDON } from './defaults.js';
import { TestServer } from './testServer.js';

const POLLING = { interval: 50, timeout: 60_000 };

/** A login that is unique within the emulators. `name` has at most 12 characters. */
export function createLogin(name, timeZone = LONDON) {
  const suffix = randomBytes(4).toString('hex');
  return {
    gamerTag: `${name}${suffix}`,
    email: `${suffix}@matchnight.example`,
    password: 'test-password',
    timeZone,
  };
}

/** The TestServer interface on the running Functions emulator: real callables and real triggers. */
export class EmulatedServer extends TestServer {
  players = [];

  constructor() {
    super(PROJECT_ID);
  }

  async createPlayer(name, timeZone) {
    const player = await signUpPlayer(createLogin(name, timeZone));
    this.players.push(player);
    return {
      ...player,
      createImage: async () =>
        player.saveImage(await drawScreenshot(randomBytes(4).toString('hex'))),
    };
  }

  async runDueWork(isoInstant) {
    if (isoInstant) {
      this.now = Date.parse(isoInstant);
      await setServerClock(isoInstant);
    }
    await this.waitForJobs();
    assert.deepEqual(await runScheduledWork(), { errors: [] });
  }

  /** A run that overlaps a job's trigger is correct, but costs the emulator a 3-second lock timeout. */
  waitForJobs() {
    return waitUntil(
      async () => (await this.findDocuments('jobs')).every((job) => job.isDelayed),
      POLLING,
    );
  }

  /** Resolves once the message trigger has summarized a direct conversation. */
  waitForSummary(conversationId) {
    return waitUntil(
      async () =>
        (await this.store.getDocument('conversations', conversationId)).lastMessage !== null,
      POLLING,
    );
  }

  closePlayers() {
    return Promise.all(this.players.map((player) => player.close()));
  }
}
