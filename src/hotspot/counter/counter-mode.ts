import { scryptAsync } from '@noble/hashes/scrypt.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { randomBytes } from '@/platform/random';
import { drop, put } from '@/storage/table';
import { counters, type Counter } from '@/storage/tables/counter';
import type { RecordChange } from '@/platform/database/types';
import { deskChange, deskOf, type BooksPlace } from '../books/outbox';

export const PIN_LENGTH = { least: 4, most: 12 };

const FREE_TRIES = 5;
const FIRST_WAIT_SECONDS = 30;
const LONGEST_WAIT_SECONDS = 15 * 60;

/** Quick on a cheap phone. No cost would save a few digits from someone who can read the device's storage. */
const COST = { N: 2 ** 10, r: 8, p: 1, dkLen: 32 };

const hashOf = async (pin: string, salt: string): Promise<string> =>
  bytesToHex(await scryptAsync(pin, salt, COST));

const counterOf = ({ storage, routerId }: BooksPlace): Counter | undefined =>
  storage.get(counters, { routerId });

const dutyChange = (place: BooksPlace, person: string): RecordChange =>
  deskChange(place, { ...deskOf(place), person });

/** Entries carry this name from now on. */
export function putOnDuty(place: BooksPlace, person: string): Promise<void> {
  return place.storage.save(() => [dutyChange(place, person)]);
}

/** Without a new PIN, the last one stays. */
export async function startCounterMode(place: BooksPlace, person: string, newPin?: string): Promise<void> {
  const { storage, routerId } = place;
  const salt = bytesToHex(randomBytes(16));
  const pin = newPin === undefined ? counterOf(place)?.pin : { salt, hash: await hashOf(newPin, salt) };
  if (!pin) throw new Error('Counter mode needs a PIN');
  await storage.save(() => [
    put(counters, { routerId }, { routerId, on: true, pin, wrongPins: 0 }),
    dutyChange(place, person),
  ]);
}

// By the steady clock, and from the launch at the earliest, so that neither a new date nor a restart shortens a wait.
let lastTryAt = performance.now();

function secondsToWait({ wrongPins }: Counter): number {
  if (wrongPins < FREE_TRIES) return 0;
  const wait = Math.min(FIRST_WAIT_SECONDS * 2 ** (wrongPins - FREE_TRIES), LONGEST_WAIT_SECONDS);
  return Math.max(0, Math.ceil(wait - (performance.now() - lastTryAt) / 1000));
}

/** With `wait`, in seconds, the PIN was not looked at. */
export async function leaveWithPin(
  place: BooksPlace,
  typed: string,
): Promise<'left' | 'wrong' | { wait: number }> {
  const counter = counterOf(place);
  if (!counter) return 'left';
  const wait = secondsToWait(counter);
  if (wait > 0) return { wait };
  // Counted first, or closing the app in time would make a guess free.
  lastTryAt = performance.now();
  await place.storage.save([put(counters, counter, { ...counter, wrongPins: counter.wrongPins + 1 })]);
  if ((await hashOf(typed, counter.pin.salt)) !== counter.pin.hash) return 'wrong';
  await place.storage.save(() => [
    put(counters, counter, { ...counter, on: false, wrongPins: 0 }),
    dutyChange(place, ''),
  ]);
  return 'left';
}

/** For an owner who has been proved in another way. It ends counter mode too. */
export function forgetPin(place: BooksPlace): Promise<void> {
  return place.storage.save(() => [drop(counters, { routerId: place.routerId }), dutyChange(place, '')]);
}
