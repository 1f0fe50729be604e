import { useSyncExternalStore } from 'react';
import { Observable } from '../firebase/offline/observable';

const EMPTY_OBSERVABLE = new Observable(undefined);

/** The state of `observable`, or undefined without one. */
export function useObservable(observable) {
  const { subscribe, getState } = observable ?? EMPTY_OBSERVABLE;
  return useSyncExternalStore(subscribe, getState);
}
