import { replaceEqualDeep } from '@tanstack/react-query';
import { isPermissionDenied } from '../errors';
import { Observable } from './observable';

/** An unobserved listener stays open this long, so that returning to a screen costs no reads. */
const IDLE_TIMEOUT_MS = 60_000;
const RETRY_DELAY_MS = 10_000;

/** One shared listener with its offline mirror. State is `{ data, error }`. */
export class LiveQuery extends Observable {
  /** `seed`, like a mirror entry, is `{ data, syncedAt }`: data and when the server sent it. */
  constructor({ seed = { syncedAt: 0 }, subscribeToServer, mirrorEntry, onStatusChange, onIdle }) {
    super({ data: seed.data, error: null });
    this.syncedAt = seed.syncedAt;
    Object.assign(this, { subscribeToServer, mirrorEntry, onStatusChange, onIdle });
  }

  handleListenerChange() {
    clearTimeout(this.idleTimer);
    if (this.isDisposed) return;
    if (this.listeners.size === 0) {
      this.idleTimer = setTimeout(this.onIdle, IDLE_TIMEOUT_MS);
    } else if (!this.unsubscribeFromServer) {
      this.connect();
      this.restoreFromMirror();
    }
  }

  connect = () => {
    this.disconnect();
    this.unsubscribeFromServer = this.subscribeToServer(this.handleSnapshot, this.handleError);
  };

  disconnect() {
    clearTimeout(this.retryTimer);
    this.unsubscribeFromServer?.();
    this.unsubscribeFromServer = null;
  }

  dispose() {
    this.isDisposed = true;
    clearTimeout(this.idleTimer);
    this.disconnect();
  }

  async restoreFromMirror() {
    const stored = await this.mirrorEntry.read();
    if (!stored || this.hasServerAnswered || stored.syncedAt < this.syncedAt) return;
    this.syncedAt = stored.syncedAt;
    this.setState({ ...this.state, data: stored.data });
  }

  handleSnapshot = ({ data, isFromCache }) => {
    this.onStatusChange(isFromCache ? 'cached' : 'synced');
    // The SDK's memory cache is empty or partial, so it never replaces the mirror.
    if (isFromCache) return;
    this.hasServerAnswered = true;
    this.syncedAt = Date.now();
    // Unchanged documents keep their identity, so their rows don't re-render.
    this.setState({ data: replaceEqualDeep(this.state.data, data), error: null });
    this.mirrorEntry.write({ data, syncedAt: this.syncedAt });
  };

  handleError = (error) => {
    this.disconnect();
    if (isPermissionDenied(error)) {
      this.hasServerAnswered = true;
      this.setState({ data: undefined, error });
      this.onStatusChange('denied');
      this.mirrorEntry.remove();
      return;
    }
    this.setState({ ...this.state, error });
    this.onStatusChange('failed');
    this.retryTimer = setTimeout(this.connect, RETRY_DELAY_MS);
  };
}
