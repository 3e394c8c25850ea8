import { dayOf, isoDay } from '@/hotspot/days';
import { booksOf } from '@/hotspot/members/change-member';
import { enrol } from '@/hotspot/members/joining/enrol';
import { finishPayments, takePayment, undoPayment } from '@/hotspot/members/payments';
import { dueAfterPaying, dueOn, paymentBehind, settled } from '@/hotspot/members/period';
import { readMembers } from '@/hotspot/members/roster';
import { readWatches } from '@/hotspot/members/suspension/watch';
import { copySales } from '@/hotspot/sales/sync';
import { readClock } from '@/routeros/menus/clock';
import { readDate } from '@/routeros/values/wall-time';
import { pick } from '../pick';
import { FIRST_DUE, MEMBER_MENUS } from './notebook';

const KINDS = Object.keys(MEMBER_MENUS);

/** One of each kind, whose login is the kind's name. */
export function enrolMembers({ app }) {
  const particulars = { password: 'pw', plan: 'Home', name: 'Budi', phone: '', note: '' };
  const due = dueOn(readDate(FIRST_DUE));
  return enrol(
    app.run,
    KINDS.map((kind) => ({ ...particulars, kind, login: kind, due })),
  );
}

/** Like the screen, it finishes what the other device left undone. */
export async function listMembers({ app }) {
  await copySales(app);
  const [read, books] = [await readMembers(app.run), await booksOf(app)];
  const shown = read.map((member) => settled(member, books));
  await finishPayments(
    app,
    shown.filter((member, index) => member !== read[index]),
  );
  return shown;
}

const memberFor = async (scene, choice) =>
  (await listMembers(scene)).find(({ kind }) => kind === pick(KINDS, choice));

/** Resolves with the tap on Paid. */
async function openPayment(scene, choice) {
  const { app, model, world } = scene;
  const shown = await memberFor(scene, choice);
  const outlook = { today: dayOf(await readClock(app.run)), rules: (await readWatches(app.run)).rules };
  const until = dueAfterPaying(shown, pick([1, 1, 3], choice + scene.who), outlook);
  return async () => {
    const period = `${shown.kind} ${isoDay(shown.period.due)}`;
    const payment = { ...scene.newPayment(choice), member: shown.kind, period, until: isoDay(until.due) };
    // Until the app says otherwise, it may be on this device alone.
    model.payments.set(payment.amount, Object.assign(payment, { times: [0, 1], isWaiting: true }));
    const { kind, payment: entry } = await takePayment(app, shown, { ...payment, until });
    if (entry) scene.phone.receipt = { shown, entry };
    Object.assign(payment, { times: [kind === 'changed' ? 0 : 1], isWaiting: kind === 'waiting' });
    world.count(`member on ${shown.kind}: ${kind}`);
  };
}

export async function memberPays(scene, choice) {
  const tap = await openPayment(scene, choice);
  await scene.confirm();
  await tap();
}

/** Both requests are on their way at once. */
export async function bothTakeOnePayment(scene, choice) {
  const other = scene.onOtherPhone();
  if (!other.phone.alive) return;
  const taps = [await openPayment(scene, choice), await openPayment(other, choice)];
  const results = await Promise.allSettled(taps.map((tap) => tap()));
  for (const { reason } of results) if (reason) throw reason;
}

async function latestPayment(scene, choice) {
  const shown = await memberFor(scene, choice);
  return { shown, entry: paymentBehind(shown, shown.period, await booksOf(scene.app)) };
}

/** From the member's page, or from the receipt, which has not heard what happened since. */
export async function undoMemberPayment(scene, choice) {
  const { app, model, phone, who } = scene;
  const { shown, entry } = (choice % 3 === 0 && phone.receipt) || (await latestPayment(scene, choice));
  if (!entry) return;
  await scene.confirm();
  const payment = model.payments.get(entry.amount);
  Object.assign(payment, { wasSeen: true, times: [...payment.times, 0] });
  model.tillsAreOwn &&= payment.phone === who;
  await undoPayment(app, shown, entry);
  payment.times = [0];
  scene.world.count(`member on ${shown.kind}: undone`);
}
