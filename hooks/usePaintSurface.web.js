import { useEffect, useRef, useState } from 'react';
import { PAINT_HOLD_MS } from '../constants/theme';

/** As on a phone, except that a mouse needs no hold and the browser must be stopped from scrolling. */
export function usePaintSurface(dragRef) {
  const surfaceRef = useRef(null);
  const [isMouse, setIsMouse] = useState(false);

  useEffect(() => {
    const controller = new AbortController();
    const options = { signal: controller.signal, passive: false };
    surfaceRef.current.addEventListener(
      'touchmove',
      (event) => dragRef.current?.isActive && event.preventDefault(),
      options,
    );
    document.addEventListener(
      'pointerover',
      (event) => setIsMouse(event.pointerType === 'mouse'),
      options,
    );
    return () => controller.abort();
  }, [dragRef]);

  return { surfaceRef, holdDurationMs: isMouse ? 0 : PAINT_HOLD_MS };
}
