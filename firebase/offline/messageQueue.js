import { LIMITS } from '../../league/limits';
import { assertRule } from '../../league/ruleViolation';
import { Observable } from './observable';

const STORAGE_KEY = 'messageQueue';
const RETRY_DELAY_MS = 5000;
const PERMANENT_ERROR_CODES = [
  'permission-denied',
  'invalid-argument',
  'not-found',
  'failed-precondition',
  'resource-exhausted',
];

export const listUnsent = (messages) => messages.filter((message) => message.status !== 'sent');

/** A persistent FIFO of one account's messages. Each has a `status`: pending, sent or failed. */
export class MessageQueue extends Observable {
  observedConversationIds = new Set();

  constructor({ storage, sendMessage }) {
    super([]);
    Object.assign(this, { storage, sendMessage });
    this.restored = storage.readItem(STORAGE_KEY).then((stored = []) => this.setState(stored));
  }

  async enqueue(message) {
    await this.restored;
    assertRule(
      listUnsent(this.state).length < LIMITS.queuedMessages,
      `${LIMITS.queuedMessages} messages are already waiting to be sent.`,
    );
    await this.saveMessages([...this.state, { ...message, status: 'pending' }]);
    this.flush();
  }

  /** While a conversation is on screen, a sent message stays until its listener acknowledges it. */
  observeConversation(conversationId) {
    this.observedConversationIds.add(conversationId);
    return () => {
      this.observedConversationIds.delete(conversationId);
      this.setState(listUnsent(this.state));
    };
  }

  async acknowledge(clientIds) {
    await this.restored;
    const remaining = this.state.filter((message) => !clientIds.includes(message.clientId));
    if (remaining.length < this.state.length) await this.saveMessages(remaining);
  }

  discard(clientId) {
    return this.saveMessages(this.state.filter((message) => message.clientId !== clientId));
  }

  async retry(clientId) {
    await this.setStatus(clientId, 'pending');
    await this.flush();
  }

  /** Sends one message at a time. A transient failure stops the queue, which preserves the order. */
  async flush() {
    await this.restored;
    if (this.isFlushing) return;
    this.isFlushing = true;
    clearTimeout(this.retryTimer);
    try {
      while (!this.isDisposed && this.findPending()) await this.sendNext();
    } catch {
      if (!this.isDisposed) this.retryTimer = setTimeout(() => this.flush(), RETRY_DELAY_MS);
    }
    this.isFlushing = false;
  }

  findPending() {
    return this.state.find((message) => message.status === 'pending');
  }

  async sendNext() {
    const message = this.findPending();
    try {
      await this.sendMessage(message);
      await this.setStatus(message.clientId, 'sent');
    } catch (error) {
      if (!PERMANENT_ERROR_CODES.includes(error.code)) throw error;
      await this.setStatus(message.clientId, 'failed');
    }
  }

  setStatus(clientId, status) {
    return this.saveMessages(
      this.state.map((message) =>
        message.clientId === clientId ? { ...message, status } : message,
      ),
    );
  }

  saveMessages(messages) {
    this.setState(
      messages.filter(
        ({ status, conversationId }) =>
          status !== 'sent' || this.observedConversationIds.has(conversationId),
      ),
    );
    return this.storage.writeItem(STORAGE_KEY, listUnsent(messages));
  }

  dispose() {
    this.isDisposed = true;
    clearTimeout(this.retryTimer);
  }
}
