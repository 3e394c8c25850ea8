import type { StayAwake } from './types';

// A computer goes on working with its screen off.
export const stayAwake: StayAwake = () => () => undefined;
