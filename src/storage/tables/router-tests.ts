import { type } from 'arktype';
import { defineTable } from '../table';

/** Present while a router may hold the throwaway rows of "Test this router". */
export const routerTests = defineTable<{ startedAt: number }>('router-tests', type({ startedAt: 'number' }));
