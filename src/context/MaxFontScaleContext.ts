import { createContext } from 'react';

/** The `maxFontSizeMultiplier` of all text below the provider. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);
