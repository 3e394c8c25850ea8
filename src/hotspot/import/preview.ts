import { groupBy } from '@/lib/group-by';
import { inSlices } from '@/lib/in-slices';
import { readStamp, startsValidity } from '../comment/stamp';
import { termsOf, type Plan } from '../plan';
import type { NewUser } from '../users/new-user';
import { EXPIRED_MARK } from '../voucher/ending';
import { limitsOf } from '../voucher/limits';
import { importedUser, lacksLimits } from './imported-user';
import type { BadRow, GoodRow, UserFile } from './read-user-file';
import type { ImportSurvey } from './survey';

type RouterCause = 'exists' | 'sold' | 'reserved' | 'no-profile' | 'unknown-profile' | 'unknown-server';

export type LeftOutRow = BadRow | { line: number; name: string; cause: RouterCause; value?: string };

export interface ReadyRow {
  line: number;
  user: NewUser;
  warning: 'never-expires' | 'stamp-ignored' | 'no-password' | 'cut-short' | 'limits-unsure' | undefined;
}

export interface Preview {
  ready: ReadyRow[];
  leftOut: LeftOutRow[];
  /** The file's profiles that the router lacks, with the number of users on each. The empty name is for none. */
  missingProfiles: Map<string, number>;
}

/** The router's profile to use in place of each missing one. */
export type ProfileChoices = ReadonlyMap<string, string>;

/** What importing would do. */
export async function previewImport(
  file: UserFile,
  survey: ImportSurvey,
  choices: ProfileChoices,
): Promise<Preview> {
  const findPlan = planFinder(survey);
  const preview: Preview = { ready: [], leftOut: [...file.bad], missingProfiles: new Map() };

  await inSlices(file.rows, ({ line, user, mayBeCut }: GoodRow) => {
    const { name, profile, server } = user;
    const leaveOut = (cause: RouterCause, value?: string): void =>
      void preview.leftOut.push({ line, name, cause, value });
    if (survey.taken.has(name)) return leaveOut('exists');
    if (survey.reserved.has(name)) return leaveOut('reserved');
    if (survey.sold.has(name)) return leaveOut('sold');
    if (server && survey.servers?.has(server) === false) return leaveOut('unknown-server', server);

    const own = findPlan(profile);
    if (!own) preview.missingProfiles.set(profile, (preview.missingProfiles.get(profile) ?? 0) + 1);
    const plan = own ?? findPlan(choices.get(profile) ?? '');
    if (!plan) return leaveOut(profile ? 'unknown-profile' : 'no-profile', profile);
    const sold = survey.soldLimits.get(plan.id);
    const added = importedUser(user, plan, limitsOf(sold?.limits ?? {}), survey.sureTime);
    const doubt = mayBeCut ? 'cut-short' : lacksLimits(user) && sold?.ask ? 'limits-unsure' : undefined;
    preview.ready.push({ line, user: added, warning: doubt ?? warningFor(added, plan.terms.validity > 0) });
  });
  preview.leftOut.sort((a, b) => a.line - b.line);
  return preview;
}

/** Letter case counts only where it tells two profiles apart. */
function planFinder({ profiles }: ImportSurvey): (name: string) => Plan | undefined {
  const plans = profiles.map((profile) => ({ ...profile, terms: termsOf(profile) }));
  const exact = new Map(plans.map((plan) => [plan.name, plan]));
  const loose = groupBy(plans, ({ name }) => name.toLowerCase());
  return (name) => {
    const alike = loose.get(name.toLowerCase());
    return exact.get(name) ?? (alike?.length === 1 ? alike[0] : undefined);
  };
}

function warningFor(
  { comment = '', password, timeLimit }: NewUser,
  planExpires: boolean,
): ReadyRow['warning'] {
  if (timeLimit === EXPIRED_MARK) return undefined;
  const stamped = typeof readStamp(comment) === 'object';
  if (stamped && !planExpires) return 'stamp-ignored';
  if (planExpires && !stamped && !startsValidity(comment)) return 'never-expires';
  return password ? undefined : 'no-password';
}
