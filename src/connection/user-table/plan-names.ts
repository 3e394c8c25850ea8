import type { Command } from '@/routeros/command';
import { outcomeUnknown } from '@/routeros/failure';
import { profiles } from '@/routeros/menus/profiles';
import type { Outcome } from './news';

/** A router shows a plan's new name on all of its users, with no write to any of them. */
export class PlanNames {
  private readonly byId = new Map<string | undefined, string | undefined>();

  /** The renaming that a command made. `unknown` where only the users themselves can tell. */
  follow({ menu, verb, ids, args }: Command, outcome: Outcome): [string, string] | 'unknown' | undefined {
    if (menu !== profiles.path) return undefined;
    if (verb === 'print' && 'rows' in outcome)
      for (const row of outcome.rows) if (row.name !== undefined) this.byId.set(row['.id'], row.name);
    const [from, to] = [this.byId.get(ids?.[0]), args?.name];
    if (verb !== 'set' || to === undefined || to === from) return undefined;
    if ('error' in outcome) return outcomeUnknown(outcome.error) ? 'unknown' : undefined;
    this.byId.set(ids?.[0], to);
    return from === undefined ? 'unknown' : [from, to];
  }
}
