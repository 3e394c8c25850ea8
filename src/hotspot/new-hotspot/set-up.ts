import type { Run } from '@/routeros/command';
import { outcomeUnknown, RouterError } from '@/routeros/failure';
import { clockSettings } from '@/routeros/menus/clock';
import { files } from '@/routeros/menus/files';
import { pageFolders, pageServers, resetPages } from '@/routeros/menus/page-folders';
import { profiles } from '@/routeros/menus/profiles';
import { terminalLine } from '@/routeros/terminal';
import { examineClock } from '../clock/reading';
import { setClock } from '../clock/set-clock';
import type { CannotEnforce } from '../expiry/cannot-enforce';
import { SCRATCH } from '../login-page/hotspots';
import type { PageOutcome } from '../login-page/publish';
import type { Money } from '../money';
import { NO_TERMS } from '../plan';
import { saveProfile } from '../profiles/save-profile';
import type { RouterTarget } from '../router-target';
import { applyChange, planChange, type Change } from '../setup/change';
import { checkTime } from '../setup/check-time';
import { applyGuarded, type Link } from '../setup/guarded-change';
import type { Step, Wish } from '../setup/step';
import { networkWishes, type NetworkAnswers } from './network-wishes';
import { GUESTS, surveyRouter } from './survey';

export interface StarterPlan {
  name: string;
  validity: number;
  price: Money;
}

export interface Answers extends NetworkAnswers {
  plans: StarterPlan[];
  /** Bits per second. */
  download: number;
}

/** All that set-up will do, for the operator to read first. */
export interface SetUpPlan extends Pick<Answers, 'plans' | 'download'> {
  time: Change;
  setsClock: boolean;
  network: Change;
}

export const STAGES = ['clock', 'plans', 'network', 'page', 'login'] as const;
export type Stage = (typeof STAGES)[number];

export interface SetUpWork extends Link {
  /** For the owner's own Wi-Fi, where that is open. */
  password: string;
  publish: (target: RouterTarget) => Promise<PageOutcome>;
  onStage?: (stage: Stage) => void;
}

export type SetUpOutcome =
  | { kind: 'done'; published: boolean; refused: Step[] }
  /** The router is no longer as the preview showed it. */
  | { kind: 'changed' | 'timed-out' }
  /** Vouchers that are on the router would end once a plan is made, which only the plan's own form may decide. */
  | { kind: 'needs-consent' }
  | CannotEnforce;

function zoneWishes(zoneOffset: number | undefined): Wish[] {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  if (!timeZone || zoneOffset === undefined || zoneOffset + 60 * new Date().getTimezoneOffset() === 0)
    return [];
  const after = { 'time-zone-autodetect': 'no', 'time-zone-name': timeZone };
  return [
    { purpose: 'time-zone', subject: timeZone, menu: clockSettings.path, key: {}, after, optional: true },
  ];
}

/** Leaves out whatever an earlier try has done. */
export async function planSetUp(run: Run, answers: Answers): Promise<SetUpPlan> {
  const [survey, clock, [noTime], made] = await Promise.all([
    surveyRouter(run),
    examineClock(run),
    checkTime(run),
    profiles.list(run),
  ]);
  return {
    time: await planChange(run, 'time', [...zoneWishes(clock?.zoneOffset), ...(noTime?.change?.steps ?? [])]),
    setsClock: clock?.agrees === false && !clock.confirmed,
    plans: answers.plans.filter(({ name }) => !made.some((profile) => profile.name === name)),
    download: answers.download,
    network: await planChange(run, 'hotspot', await networkWishes(run, survey, answers)),
  };
}

/** A hotspot that the app adds may have no pages, and would have none to go back to. */
async function ensureStockPages(run: Run): Promise<void> {
  const [[profile], [server]] = await Promise.all([
    pageFolders.list(run, { name: GUESTS }),
    pageServers.list(run, { name: GUESTS }),
  ]);
  if (!profile || !server) return;
  const stored = await files.list(run, { name: `${profile.folder}/login.html` });
  if (stored.length === 0) await resetPages(run, server.id);
}

/** A hotspot with the router's own page still sells, so only a broken link stops set-up here. */
async function tryPublishing(target: RouterTarget, publish: SetUpWork['publish']): Promise<boolean> {
  try {
    await ensureStockPages(target.run);
    return (await publish(target)).kind === 'done';
  } catch (error) {
    if (outcomeUnknown(error) || !(error instanceof RouterError)) throw error;
    return false;
  }
}

/** The clock and the plans come first and stay, since they affect nobody. The rest is made whole or not at all. */
export async function setUpHotspot(
  target: RouterTarget,
  plan: SetUpPlan,
  work: SetUpWork,
): Promise<SetUpOutcome> {
  if (!work.password && plan.network.steps.some(({ secret }) => secret)) return { kind: 'changed' };
  const refused = new Map<string, Step>();
  const onRefused = (step: Step): void => void refused.set(step.purpose, step);
  work.onStage?.('clock');
  if (plan.time.steps.length > 0 && (await applyChange(target, plan.time, { onRefused })).kind === 'changed')
    return { kind: 'changed' };
  if (plan.setsClock) await setClock(target.run, Date.now());

  work.onStage?.('plans');
  const speed = { download: plan.download, upload: plan.download / 2, extras: '' };
  for (const { name, validity, price } of plan.plans) {
    const draft = {
      name,
      speed,
      sharedUsers: 1,
      sessionTimeout: 0,
      terms: { ...NO_TERMS, validity, price, sellingPrice: price },
    };
    const saved = await saveProfile(target, undefined, draft);
    if (saved.kind !== 'saved') return saved;
  }

  work.onStage?.('network');
  let published = false;
  const { kind } = await applyGuarded(target, plan.network, work, {
    password: work.password,
    onRefused,
    leftovers: [pageServers, pageFolders].map(({ path }) =>
      terminalLine({ menu: path, key: { name: SCRATCH } }),
    ),
    async afterSteps() {
      work.onStage?.('page');
      published ||= await tryPublishing(target, work.publish);
      work.onStage?.('login');
    },
  });
  return kind === 'done' ? { kind, published, refused: [...refused.values()] } : { kind };
}
