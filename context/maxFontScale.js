import { createContext } from 'react';
import { MAX_FONT_SCALE } from '../constants/theme';

/** The default limit of the system's text size for each AppText below it. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);
