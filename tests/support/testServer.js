import '../../dev/functions/disableMetadataLookup.js';
import { randomBytes, randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { LOOPBACK_HOST, PORTS } from '../../dev/emulatorConfig.js';
import { EmulatorStore } from '../../dev/functions/emulatorStore.js';
import { dispatchAction } from '../../functions/api/actions.js';
import { handleMessageCreate } from '../../functions/chat/conversations.js';
import { runDueWork } from '../../functions/jobs/dueWork.js';
import { handleJobCreate } from '../../functions/jobs/tasks.js';
import { handleAvailabilityWrite } from '../../functions/scheduler/availabilityTrigger.js';
import { deriveId } from '../../functions/store/deriveId.js';
import { LONDON, NOW, SEED } from './defaults.js';

process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.auth}`;

const generateId = () => randomBytes(10).toString('hex');

function createPushRecorder() {
  return {
    sent: [],
    isFailing: false,
    async send(userId, kind, payload) {
      if (this.isFailing) throw new Error('Injected push failure');
      this.sent.push({ userId, kind, ...payload });
    },
    async purgeUser(userId) {
      this.sent = this.sent.filter((push) => push.userId !== userId);
    },
  };
}

class TestPlayer {
  constructor(server, gamerTag, id) {
    Object.assign(this, { server, gamerTag, id });
    this.auth = { uid: id, token: { auth_time: Date.now() / 1000 } };
  }

  callAction(action, input) {
    return dispatchAction(this.server, { auth: this.auth, data: { action, ...input } });
  }

  /** Writes the document as the app would, then delivers its trigger. Returns the event. */
  async saveAvailability(slots, fields) {
    const before = await this.server.store.getDocument('availabilitySlots', this.id);
    const after = { userId: this.id, slots, ...fields };
    await this.server.store.getReference('availabilitySlots', this.id).set(after);
    const event = { id: this.id, before, after, occurredAt: this.server.now };
    await handleAvailabilityWrite(this.server, event);
    return event;
  }

  async writeMessage(conversationId, body) {
    const id = generateId();
    this.server.now += 1;
    const message = {
      conversationId,
      clientId: id,
      senderId: this.id,
      body,
      createdAt: this.server.now,
    };
    await this.server.store.mergeFields(`conversations/${conversationId}/messages`, id, message);
    return { ...message, id };
  }

  async sendMessage(conversationId, body) {
    const message = await this.writeMessage(conversationId, body);
    await handleMessageCreate(this.server, message);
    return { conversationId, messageId: message.id };
  }

  /** Stores an upload's metadata without encoding a picture. */
  async createImage(contentHash = generateId()) {
    const imageId = generateId();
    await this.server.store.mergeFields('images', imageId, {
      uploaderId: this.id,
      contentHash,
      usage: null,
    });
    return imageId;
  }

  listPushes(kind) {
    return this.server.push.sent.filter((push) => push.userId === this.id && push.kind === kind);
  }
}

/**
 * The backend in this process, on its own project of the Firestore and Auth emulators. Its clock
 * moves only by assignment to `now`, and no trigger fires unless a test delivers it.
 */
export class TestServer {
  #idCount = 0;
  now = NOW;
  clock = { getNow: () => this.now };
  push = createPushRecorder();
  imageBaseUrl = 'https://images.example';

  constructor(projectId = `demo-${generateId()}`) {
    const app = initializeApp({ projectId }, randomUUID());
    this.auth = getAuth(app);
    this.store = new EmulatorStore(getFirestore(app), this.clock);
    // A second client keeps a test's own queries out of countOperations.
    this.inspectionStore = new EmulatorStore(
      getFirestore(initializeApp({ projectId }, randomUUID())),
      this.clock,
    );
  }

  /** Pairings are shuffled by a hash of the ids, so a fixed sequence makes a test repeatable. */
  getNextId() {
    this.#idCount += 1;
    return deriveId(SEED, this.#idCount);
  }

  createAccount(gamerTag) {
    return new TestPlayer(this, gamerTag, this.getNextId());
  }

  async createPlayer(gamerTag, timeZone = LONDON) {
    const player = this.createAccount(gamerTag);
    await player.callAction('createProfile', { gamerTag, timeZone });
    return player;
  }

  /** The 5-minute run, optionally after moving the clock to an ISO instant. Rejects on any failure. */
  async runDueWork(isoInstant) {
    if (isoInstant) this.now = Date.parse(isoInstant);
    const { errors } = await runDueWork(this);
    if (errors.length > 0) throw new AggregateError(errors, 'runDueWork reported failures');
  }

  /** Runs stored jobs, and the jobs that those create, as their trigger would. */
  async deliverJobTriggers() {
    const jobs = (await this.findDocuments('jobs')).filter((job) => !job.isDelayed);
    if (jobs.length === 0) return;
    for (const job of jobs) await handleJobCreate(this, job);
    await this.deliverJobTriggers();
  }

  findDocuments(collection, fields = {}) {
    return this.inspectionStore.findDocuments({
      collection,
      where: Object.entries(fields).map(([field, value]) => [field, '==', value]),
    });
  }
}
