import type { ConnectOptions } from '@/platform/socket/types';
import { createClient } from '../client';
import type { Run } from '../command';
import type { Endpoint, Login } from '../endpoint';
import { RouterError } from '../failure';
import { readAccess, type Access } from '../menus/access';
import type { Certificate } from '../tls/certificate';
import { readCertificate } from '../tls/read-certificate';
import { TIMING } from '../wire/deadline';
import { likelyCause, type Cause } from './cause';
import { greet } from './greet';
import { standardPorts, survey, type PortsToTry } from './survey';

export interface Connected extends Access {
  ok: true;
  board?: string;
  version: string;
}

export interface Problem {
  ok: false;
  cause: Cause;
  /** Another service on the same host that answered. It has not been sent the login. */
  alternative?: Endpoint;
  /** Another of its services has shown that the router has REST. */
  hasRest?: boolean;
  /** The certificate that the operator may choose to trust. */
  certificate?: Certificate;
}

export type Diagnosis = Connected | Problem;

export interface DiagnoseOptions {
  signal?: AbortSignal;
  ports?: PortsToTry;
  timeoutMs?: number;
  /** Reads more from a router that has let the login in, before the test hangs up. */
  inspect?: (run: Run) => Promise<unknown>;
}

const SURVEY_MS = 2500;
/** Another service would meet the same fault. */
const FINAL: Cause[] = ['name-not-found', 'wrong-password', 'missing-policy'];
const SERVICE_OFF: Cause[] = ['port-closed', 'no-certificate'];
/** These also arise from speaking the wrong protocol to a healthy port. */
const VAGUE: Cause[] = ['unreachable', 'no-answer', 'address-not-allowed', 'other-service', 'bad-reply'];

/** Tests the connection and, if it fails, finds out why. Only the given endpoint is ever sent the login. */
export async function diagnose(
  endpoint: Endpoint,
  login: Login,
  options: DiagnoseOptions = {},
): Promise<Diagnosis> {
  const { signal, ports = standardPorts, timeoutMs = TIMING.replyMs, inspect } = options;
  let problem = await tryLogin(endpoint, login, { timeoutMs, signal }, inspect).catch(asProblem);
  if (problem.ok || FINAL.includes(problem.cause)) return problem;

  if (problem.cause === 'untrusted-certificate' || problem.cause === 'changed-certificate') {
    problem = await examineCertificate(endpoint, problem, { timeoutMs, signal }).catch(asProblem);
    if (problem.certificate) return problem;
  }

  const brief = { timeoutMs: Math.min(timeoutMs, SURVEY_MS), signal };
  const { others, hasRest } = await survey(endpoint, ports, brief);
  const mismatch = VAGUE.includes(problem.cause) ? await findMismatch(endpoint, others, brief) : undefined;
  // Switching a web service on would be of no use to RouterOS 6.
  const futile = endpoint.protocol === 'rest' && hasRest === false && SERVICE_OFF.includes(problem.cause);
  const cause = mismatch ?? (futile ? 'no-rest' : problem.cause);
  return { ok: false, cause, alternative: others[0], hasRest };
}

function asProblem(error: unknown): Problem {
  return { ok: false, cause: error instanceof RouterError ? likelyCause(error.failure) : 'bad-reply' };
}

async function tryLogin(
  endpoint: Endpoint,
  login: Login,
  { timeoutMs, signal }: ConnectOptions,
  inspect: DiagnoseOptions['inspect'],
): Promise<Diagnosis> {
  const { run, close } = createClient(endpoint, login, { replyMs: timeoutMs });
  signal?.addEventListener('abort', close);
  try {
    const [resource] = await run(
      { menu: '/system/resource', verb: 'print', fields: ['board-name', 'version'] },
      { signal },
    );
    if (!resource?.version) return { ok: false, cause: 'bad-reply' };
    const access = await readAccess(run, login.username);
    // The connection works, whatever becomes of this.
    await inspect?.(run).catch(() => undefined);
    return { ok: true, board: resource['board-name'], version: resource.version, ...access };
  } finally {
    signal?.removeEventListener('abort', close);
    close();
  }
}

/** Offers a certificate only if the service is behind it: a hotspot's login page has one too. */
async function examineCertificate(
  endpoint: Endpoint,
  problem: Problem,
  options: ConnectOptions,
): Promise<Problem> {
  const certificate = await readCertificate(endpoint, options);
  await greet(endpoint, options);
  return { ...problem, certificate };
}

async function findMismatch(
  typed: Endpoint,
  others: Endpoint[],
  options: ConnectOptions,
): Promise<Cause | undefined> {
  const samePort = others.find(({ port }) => port === typed.port);
  if (samePort?.tls === typed.tls) return 'other-service';
  if (typed.tls) return samePort && 'tls-on-plain-port';
  const speaksTls =
    samePort ??
    (await readCertificate(typed, options).catch(
      (error: unknown) => asProblem(error).cause === 'no-certificate',
    ));
  return speaksTls ? 'plain-on-tls-port' : undefined;
}
