import { createContext } from 'react';

/** True while the lock covers the app. Sheets float above everything, so they have to hide themselves. */
export const CoveredContext = createContext(false);
