import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';
import { TLSSocket } from 'node:tls';
import { createRouter, SAMPLE_LOGIN, type Router, type RouterOptions } from '../core';
import { ApiSession } from './api';
import type { CertificateKind } from './certificates';
import { Faults } from './faults';
import { HotspotServlet } from './hotspot';
import { IpServices } from './ip-services';
import { COSTS, FIELD_LINK, type Link } from './link';
import { Network, type Traffic } from './network';
import { RestServer } from './rest';
import { Service, type Connection, type Front } from './service';
import { Wire } from './wire';

export { certificate, type CertificateKind } from './certificates';

const HOST = '127.0.0.1';

/** `https` and `apiTls` are 0 unless `tls` was asked for. `hotspot` serves the customers' login page. */
export type Ports = Record<'http' | 'https' | 'api' | 'apiTls' | 'hotspot', number>;

/** The ports that a real router has them on, which its firewall goes by. */
const REAL_PORTS = { http: 80, https: 443, api: 8728, apiTls: 8729 };

export const usesTls = (port: keyof Ports): port is 'https' | 'apiTls' =>
  port === 'https' || port === 'apiTls';

export interface Speed {
  link?: 'field' | Link;
  cost?: keyof typeof COSTS;
}

export interface SimulatorOptions extends RouterOptions, Speed {
  /** Serves this router instead of making one. */
  router?: Router;
  /** Free ones when left out. */
  ports?: Partial<Ports>;
  tls?: boolean | CertificateKind;
  front?: Front;
}

export interface Simulator {
  router: Router;
  host: string;
  ports: Ports;
  /** The first account. */
  login: { username: string; password: string };
  faults: Faults;
  traffic: Traffic;
  /** Open connections are dropped, as when a router's service restarts. */
  setCertificate(kind: CertificateKind): Promise<void>;
  setFront(front: Front): void;
  setSpeed(speed: Speed): void;
  close(): Promise<void>;
}

export async function startSimulator(options: SimulatorOptions = {}): Promise<Simulator> {
  const router = options.router ?? createRouter(options);
  const network = new Network();
  const faults = new Faults(network);
  const service = new Service(router, network, faults);
  const rest = new RestServer(service);
  const servlet = new HotspotServlet(router);
  const servers: Server[] = [];
  const ipServices = new IpServices(router.machine);

  async function listen(
    name: keyof Ports,
    serve: (connection: Connection, address: string) => void,
  ): Promise<number> {
    const secure = usesTls(name);
    if (secure && !options.tls) return 0;
    const server = createServer({ noDelay: true }, (socket) => {
      const wire = new Wire(socket, network);
      if (network.down === 'reset' || (name.startsWith('api') && service.front.startsWith('login-')))
        return wire.reset();
      if (service.front === 'address-refused') return void wire.end();
      const { phone } = router;
      const { drops } = phone;
      const reaches = (state: 'new' | 'established'): boolean =>
        name === 'hotspot' || (drops === phone.drops && phone.reaches(REAL_PORTS[name], state));
      if (!reaches('new')) return service.cutOff(wire);
      const stream = secure
        ? new TLSSocket(wire, { isServer: true, secureContext: ipServices.context(name) })
        : wire;
      stream.on('error', () => wire.end());
      if (router.machine.recording)
        stream.on('data', (chunk: Buffer) => network.traffic.received.push(chunk));
      serve({ stream, wire, secure, reachable: () => reaches('established') }, `${HOST}:${socket.localPort}`);
    });
    servers.push(server.listen(options.ports?.[name] ?? 0, HOST));
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;
    if (name !== 'hotspot') ipServices.govern(name, server);
    return port;
  }

  // The reply to a reboot command goes out before the connections drop.
  const onReboot = (): void => {
    const wires = [...network.wires];
    setImmediate(() => wires.forEach((wire) => wire.end()));
  };

  async function close(): Promise<void> {
    router.machine.rebootWatchers.delete(onReboot);
    service.stop();
    ipServices.stop();
    faults.dropConnections();
    await Promise.all(servers.map((server) => new Promise((resolve) => server.close(resolve))));
  }

  function setSpeed({ link, cost }: Speed): void {
    network.link = link === 'field' ? FIELD_LINK : link;
    service.cost = cost && COSTS[cost];
  }

  setSpeed(options);
  service.front = options.front ?? 'router';
  router.machine.rebootWatchers.add(onReboot);
  if (options.tls) await ipServices.install(options.tls === true ? 'self-signed' : options.tls);
  const serveApi = (connection: Connection): void => new ApiSession(service, connection).serve();
  const account = router.machine.options.accounts?.[0];
  try {
    return {
      router,
      host: HOST,
      ports: {
        http: await listen('http', (connection) => rest.serve(connection)),
        https: await listen('https', (connection) => rest.serve(connection)),
        api: await listen('api', serveApi),
        apiTls: await listen('apiTls', serveApi),
        hotspot: await listen('hotspot', (connection, address) => servlet.serve(connection, address)),
      },
      login: account ? { username: account.name, password: account.password } : SAMPLE_LOGIN,
      faults,
      traffic: network.traffic,
      async setCertificate(kind) {
        await ipServices.install(kind);
        faults.dropConnections();
      },
      setFront(front) {
        service.front = front;
      },
      setSpeed,
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}
