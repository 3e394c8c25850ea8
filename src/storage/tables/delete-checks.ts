import { type } from 'arktype';
import { defineTable } from '../table';

/** Present while a router may hold the throwaway rows of a profile delete. */
export const deleteChecks = defineTable<{ startedAt: number }>('deleteChecks', type({ startedAt: 'number' }));
