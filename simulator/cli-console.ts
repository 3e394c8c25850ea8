import type { Simulator } from './listeners';

export const CONSOLE_HELP = `Type a command:
  advance 1d2h               let time pass
  clock 2027-01-31 23:50:00  set the router's time
  login NAME [PASSWORD]      a customer logs in
  logout NAME
  dial NAME, hangup NAME     a home's own router is switched on or off (PPPoE)
  error TEXT                 write an error to the log
  reboot, powercut           after a power cut the clock is a day behind for two minutes
  down, up                   the link
  quit`;

/** Carries out one typed line and says what happened. */
export function runConsoleLine({ router, faults }: Simulator, line: string): string {
  const [command = '', ...words] = line.trim().split(/\s+/);
  const [name = '', password] = words;
  const rest = words.join(' ');
  const actions: Record<string, () => string | void> = {
    advance: () => router.clock.advance(words.join('')),
    clock: () => (rest ? router.clock.set(rest) : undefined),
    login() {
      const result = router.customers.login({ name, password });
      return result.ok ? `${name} is online at ${result.address}.` : `Refused: ${result.reason}.`;
    },
    logout: () => router.customers.logout(name),
    dial() {
      const result = router.homes.switchOn({ name, password });
      return result.ok ? `${name} is online at ${result.address}.` : `Refused: ${result.reason}.`;
    },
    hangup: () => router.homes.switchOff(name),
    error: () => router.log('system,error', rest || 'test error'),
    reboot: () => router.reboot(),
    powercut: () => router.powerCut({ clock: { behind: '1d' }, syncAfter: '2m' }),
    down: () => faults.linkDown('silent'),
    up: () => faults.linkUp(),
  };
  if (!Object.hasOwn(actions, command)) return CONSOLE_HELP;
  try {
    router.catchUp();
    return actions[command]?.() ?? `Done. The router's time is ${router.clock.now()}.`;
  } catch (error) {
    return (error as Error).message;
  }
}
