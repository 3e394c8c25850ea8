import { startSimulator } from '@simulator/listeners';
import { createClient } from '@/routeros/client';

const running = [];
afterEach(() => Promise.all(running.splice(0).map((simulator) => simulator.close())));

/** A simulator on loopback that stops when the test ends. */
export async function simulate(options = {}) {
  const simulator = await startSimulator(options);
  running.push(simulator);
  return simulator;
}

export const TRANSPORTS = ['rest', 'api'];

/** A simulator, and `run` through a real client of it. Both stop when the test ends. */
export async function connect(protocol, options = {}) {
  const simulator = await simulate(options);
  const port = simulator.ports[protocol === 'api' ? 'api' : 'http'];
  const client = createClient({ host: simulator.host, port, protocol, tls: false }, simulator.login);
  running.push(client);
  return { simulator, router: simulator.router, run: client.run };
}
