import { createContext } from 'react';
import { Lock } from './lock';

export const LockContext = createContext(new Lock('open'));
