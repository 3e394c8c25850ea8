import { dial } from './dial';
import { createTurns } from './turns';
import type { Connect } from './types';

// Android opens and closes every socket on two shared threads, so two silent hosts would block them all.
export const connect: Connect = createTurns(dial);
