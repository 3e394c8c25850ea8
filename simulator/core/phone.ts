import { bindingType } from './hosts';
import type { Machine } from './machine';
import { trace } from './packets';
import { wifiNetworks } from './radios';

/** Where the app is. While `on` is unset it is somewhere that no change to the router affects. */
export class Phone {
  readonly mac = '02:00:00:00:00:AA';
  /** The port or Wi-Fi interface that it is on. */
  on?: string;
  /** The Wi-Fi password that it knows. */
  key?: string;
  /** The router's address, as typed into the app. */
  calls = '192.168.88.1';
  /** How often its Wi-Fi has dropped it. It comes back at once, if it can. */
  drops = 0;

  constructor(private readonly machine: Machine) {}

  /** Changing a radio, or any network on it, drops all its clients. */
  radioChanged(radio: string | undefined): void {
    const own = wifiNetworks(this.machine).find(({ name }) => name === this.on);
    if (own && own.radio === radio) this.drops++;
  }

  reaches(port: number, state: 'new' | 'established' = 'new'): boolean {
    const { machine, on } = this;
    if (on === undefined) return true;
    if (/^(wlan|wifi)$/.test(machine.table('/interface').find(on)?.type ?? '')) {
      const network = wifiNetworks(machine).find(({ name }) => name === on);
      if (!network || (network.key !== undefined && network.key !== this.key)) return false;
    }
    const survives = state === 'established' && machine.quirks.cutOffConnection === 'survives';
    const authorized = survives || bindingType(machine, this.mac) === 'bypassed';
    return trace(machine, { from: on, to: this.calls, port, state, authorized }) === 'delivered';
  }
}
