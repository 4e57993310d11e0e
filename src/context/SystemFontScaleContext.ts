import { createContext } from 'react';

/** The system's text scale. It is a context so that each text does not subscribe to the window's dimensions. */
export const SystemFontScaleContext = createContext(1);
