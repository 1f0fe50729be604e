import { create } from 'twrnc';

// One family per weight: with fontWeight, Android would synthesize bold from the regular file.
export const tw = create({
  theme: {
    extend: {
      fontFamily: {
        body: ['Barlow_400Regular'],
        strong: ['Barlow_600SemiBold'],
        heading: ['Barlow_700Bold'],
        display: ['Barlow_800ExtraBold'],
      },
      maxWidth: { app: '520px' },
    },
  },
});

/** Colour names for tinted surfaces: pills, notices and icon discs. */
export const TONES = {
  success: { surface: 'green-50', tint: 'green-100', border: 'green-200', text: 'green-800' },
  warning: { surface: 'amber-50', tint: 'amber-100', border: 'amber-200', text: 'amber-800' },
  danger: { surface: 'red-50', tint: 'red-100', border: 'red-200', text: 'red-800' },
  info: { surface: 'blue-50', tint: 'blue-100', border: 'blue-200', text: 'blue-800' },
  neutral: { surface: 'gray-100', tint: 'gray-100', border: 'gray-200', text: 'gray-700' },
};

export const OUTCOME_COLORS = { W: 'green-700', D: 'gray-500', L: 'red-700' };

export const TAB_BAR = { height: 64, margin: 12 };

export const MAX_FONT_SCALE = 1.6;

/** A header doesn't scroll, so at the largest text size it must leave room for the content. */
export const MAX_HEADER_FONT_SCALE = 1.15;

export const GRID_ROW_HEIGHT = 36;

export const PAINT_HOLD_MS = 250;
