import { createContext } from 'react';
import { MAX_FONT_SCALE } from '../theme';

/** The `maxFontSizeMultiplier` of all text below the provider. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);
