/** A value for useSyncExternalStore. */
export class Observable {
  listeners = new Set();

  constructor(state) {
    this.state = state;
  }

  getState = () => this.state;

  subscribe = (listener) => {
    this.listeners.add(listener);
    this.handleListenerChange();
    return () => {
      this.listeners.delete(listener);
      this.handleListenerChange();
    };
  };

  setState(state) {
    this.state = state;
    for (const listener of this.listeners) listener();
  }

  /** For subclasses that hold a resource only while observed. */
  handleListenerChange() {}
}
