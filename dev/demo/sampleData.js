import range from 'lodash/range.js';
import sharp from 'sharp';

export const EVERY_DAY = range(7);

/** Availability slots for `weekdays` from `startHour` up to `endHour`. Hours may end in .5. */
export function createSlots(weekdays, startHour, endHour) {
  return weekdays.flatMap((weekday) =>
    range(startHour * 60, endHour * 60, 30).map((startMinute) => ({ weekday, startMinute })),
  );
}

/** A PNG of a pitch with `caption` on it. `seed` makes its pixels unique. */
export function drawScreenshot(caption, seed = 0) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="540">
    <rect width="960" height="540" fill="#166534"/>
    <g fill="none" stroke="#86efac" stroke-width="4"><path d="M480 0V540"/><circle cx="480" cy="270" r="150"/></g>
    <circle cx="${20 + ((seed * 37) % 920)}" cy="480" r="14" fill="white"/>
    <rect x="180" y="210" width="600" height="120" rx="16" fill="#052e16"/>
    <text x="480" y="292" font-size="64" font-family="sans-serif" fill="white" text-anchor="middle">${caption}</text>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
