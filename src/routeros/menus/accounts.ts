import { type } from 'arktype';
import { defineMenu } from './menu';

const named = type({ '.id': 'string', name: 'string' });
const read = (row: typeof named.infer): { id: string; name: string } => ({ id: row['.id'], name: row.name });

/** The logins of the router itself, and the groups that give them rights. */
export const accounts = defineMenu('/user', named, read);
export const groups = defineMenu('/user/group', named, read);
