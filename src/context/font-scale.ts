import { createContext } from 'react';

/** The system's text size, where 1 is the default. */
export const FontScaleContext = createContext(1);
