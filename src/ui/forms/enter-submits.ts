import { createContext } from 'react';

/** What Enter does, on a computer, in a field that has no use of its own for it. */
export const EnterSubmits = createContext<(() => void) | undefined>(undefined);
