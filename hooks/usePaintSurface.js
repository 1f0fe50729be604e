import { PAINT_HOLD_MS } from '../constants/theme';

/** A hold starts painting, which leaves a swipe free to scroll. */
export function usePaintSurface() {
  return { surfaceRef: null, holdDurationMs: PAINT_HOLD_MS };
}
