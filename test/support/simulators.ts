import { startSimulator } from '@simulator/listeners';

const running = [];
afterEach(() => Promise.all(running.splice(0).map((simulator) => simulator.close())));

/** A simulator on loopback that stops when the test ends. */
export async function simulate(options = {}) {
  const simulator = await startSimulator(options);
  running.push(simulator);
  return simulator;
}
