import { replaceEqualDeep } from '@tanstack/react-query';
import { isPermissionDenied } from '../errors';
import { Observable } from './observable';

/** An unobserved listener stays open this long, so that returning to a screen costs no reads. */
const IDLE_TIMEOUT_MS = 60_000;
const RETRY_DELAY_MS = 10_000;

/** One shared listener with its offline mirror. State is `{ data, error }`. */
export class LiveQuery extends Observable {
  constructor({ initialData, subscribeToServer, mirrorEntry, onStatusChange, onIdle }) {
    super({ data: initialData, error: null });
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
    const data = await this.mirrorEntry.read();
    const shouldRestore = this.state.data === undefined && !isPermissionDenied(this.state.error);
    if (shouldRestore && data !== undefined) this.setState({ ...this.state, data });
  }

  handleSnapshot = ({ data, isFromCache }) => {
    this.onStatusChange(isFromCache ? 'cached' : 'synced');
    // The SDK's memory cache is empty or partial, so it never replaces the mirror.
    if (isFromCache) return;
    // Unchanged documents keep their identity, so their rows don't re-render.
    this.setState({ data: replaceEqualDeep(this.state.data, data), error: null });
    this.mirrorEntry.write(data);
  };

  handleError = (error) => {
    this.disconnect();
    if (isPermissionDenied(error)) {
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
