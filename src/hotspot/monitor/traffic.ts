import type { Run } from '@/routeros/command';
import { readRates, type NetworkInterface, type Rates } from '@/routeros/menus/interfaces';

export interface TrafficSample extends Rates {
  /** The phone's time. */
  at: number;
}

const SAMPLES_KEPT = 60;
const LOWEST_SCALE = 10_000;

export async function sampleTraffic(
  run: Run,
  name: string,
  earlier: readonly TrafficSample[] = [],
): Promise<TrafficSample[]> {
  const rates = await readRates(run, name);
  return [...earlier, { ...rates, at: Date.now() }].slice(-SAMPLES_KEPT);
}

export function peakRate(samples: readonly Rates[]): number {
  return Math.max(0, ...samples.flatMap(({ receive, transmit }) => [receive, transmit]));
}

/** The top of a chart: a round rate, with a round half, that no sample exceeds. */
export function scaleTop(samples: readonly Rates[]): number {
  const peak = Math.max(LOWEST_SCALE, peakRate(samples));
  const power = 10 ** Math.floor(Math.log10(peak));
  return power * ([1, 2, 3, 4, 6, 8].find((step) => step * power >= peak) ?? 10);
}

/** The operator's choice while the router still has it; else the first interface with a link. */
export function chartedInterface(all: readonly NetworkInterface[], chosen?: string): string | undefined {
  return (all.find(({ name }) => name === chosen) ?? all.find(({ running }) => running) ?? all[0])?.name;
}
