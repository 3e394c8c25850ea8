import { type } from 'arktype';
import { defineTable } from '../table';
import { routerList } from './sales';

const note = type({
  /** When the router was read, by the phone's clock. */
  readAt: 'number',
  /** The router's day at that moment. */
  day: 'number',
  /** Each taking of that day and the next: the id that would undo or strike it, its time, and its amount. */
  takings: type(['string', 'number', 'number']).array(),
  /** The router's list as it was then, so that only later rows need be read. */
  'seen?': routerList,
});

export type DayNote = typeof note.infer;

/** What the Router list shows without opening anyone's sales. It can always be worked out again. */
export const dayNotes = defineTable<DayNote>('dayNotes', note, { onDemand: true, inBackups: false });
