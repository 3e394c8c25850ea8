import { type } from 'arktype';
import { defineTable } from '../table';

/** `at` is the phone's time, in milliseconds, and `online` the seconds that the session had lasted. */
const sighting = type({ user: 'string', at: 'number', online: 'number' });

export type Sighting = typeof sighting.infer;

/** Who each router last showed online, newest first. A power cut can take every trace of a session from the router. */
export const sightings = defineTable<Sighting[]>('sightings', sighting.array());
