import { inSlices } from '@/lib/in-slices';
import { identified } from '@/routeros/menus/menu';
import { isCustomer, userAfter, users, type HotspotUser } from '@/routeros/menus/users';
import type { News, Some } from './news';

type Read = Extract<News, { kind: 'read' }>;

const isAmong = ({ key, values }: Some): ((user: HotspotUser) => boolean) => {
  const wanted = new Set(values);
  return (user) => wanted.has(user[key]);
};

const isSame = (a: HotspotUser, b: HotspotUser): boolean =>
  (Object.keys(a) as (keyof HotspotUser)[]).every((field) => a[field] === b[field]);

/** What has become known about the users since the table was last shown, and what is still in doubt. */
export class Changes {
  readonly doubts = { id: new Set<string>(), name: new Set<string>(), all: false, script: false };
  /** Users by id as they are now; undefined for one that was removed. */
  readonly edits = new Map<string, HotspotUser | undefined>();

  constructor(private readonly shown: () => readonly HotspotUser[]) {}

  /** The same list where nothing differs. New users go first, where the person who made them will look. */
  applyTo(all: HotspotUser[]): HotspotUser[] {
    if (this.edits.size === 0) return all;
    const unseen = new Map(this.edits);
    const kept = all.map((user) => (unseen.delete(user.id) ? this.edits.get(user.id) : user));
    const next = [...unseen.values()].concat(kept).filter((user) => user !== undefined);
    return next.length === all.length && next.every((user, index) => user === all[index]) ? all : next;
  }

  async take(news: News): Promise<void> {
    switch (news.kind) {
      case 'read':
        return this.takeRead(news);
      case 'added':
        return void this.edits.set(news.user.id, news.user);
      case 'removed':
        return news.ids.forEach((id) => this.edits.set(id, undefined));
      case 'changed': {
        const known = this.find(isAmong({ key: 'id', values: news.ids }));
        known.forEach((user) => this.edits.set(user.id, userAfter(user, news.fields)));
        return this.doubt({ key: 'id', values: news.ids.filter((id) => !known.has(id)) });
      }
      case 'doubt':
        return this.doubt(news.about);
      case 'script':
        return void (this.doubts.script = true);
      case 'read-failed':
        return void (this.doubts.all ||= this.doubts.script);
    }
  }

  renamePlan(from: string, to: string): void {
    const holders = this.find(({ profile }) => profile === from);
    holders.forEach((user) => this.edits.set(user.id, { ...user, profile: to }));
  }

  doubt(about: Some | 'all'): void {
    if (about === 'all') this.doubts.all = true;
    else about.values.forEach((value) => this.doubts[about.key].add(value));
  }

  /** For a read of the whole table that begins now. */
  clear(): void {
    this.edits.clear();
    this.settle('all');
  }

  private settle(covered: Some | 'all'): void {
    this.doubts.script = false;
    if (covered !== 'all') return covered.values.forEach((value) => this.doubts[covered.key].delete(value));
    this.doubts.all = false;
    this.doubts.id.clear();
    this.doubts.name.clear();
  }

  private async takeRead({ rows: all, complete, covers }: Read): Promise<void> {
    const rows = identified(all).filter(({ name = '' }) => isCustomer({ name }));
    const present = new Set(rows.map((row) => row['.id']));
    const covered = covers === 'all' ? () => true : covers ? isAmong(covers) : () => false;
    const known = this.find((user) => present.has(user.id) || covered(user));
    await inSlices(rows, (row) => {
      const id = row['.id'];
      const old = known.get(id);
      // After a restore the ids have changed hands, and not this one alone.
      if (old && old.name !== row.name && !this.doubts.id.has(id)) this.doubt('all');
      if (complete) {
        const user = users.parse(row);
        if (!old || !isSame(old, user)) this.edits.set(id, user);
      } else if (!old) this.doubts.id.add(id);
    });
    for (const id of known.keys()) if (!present.has(id)) this.edits.set(id, undefined);
    if (complete && covers) this.settle(covers);
  }

  private find(wanted: (user: HotspotUser) => boolean): Map<string, HotspotUser> {
    const found = new Map<string, HotspotUser>();
    for (const user of this.shown()) if (wanted(user) && !this.edits.has(user.id)) found.set(user.id, user);
    for (const user of this.edits.values()) if (user && wanted(user)) found.set(user.id, user);
    return found;
  }
}
