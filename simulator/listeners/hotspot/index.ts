import { loginMethods, NO_CHALLENGE, usersCalled } from '../../core/admission';
import { serverProfileOf } from '../../core/hosts';
import type { Session } from '../../core/machine';
import type { Router } from '../../core/router';
import { sessionsOnDevice } from '../../core/sessions';
import type { Row } from '../../core/table';
import { toBytes } from '../../core/text';
import { htmlReply, httpReply, serveHttp, type HttpRequest } from '../http';
import type { Connection } from '../service';
import { Challenges } from './chap';
import { Pages } from './pages';
import { render } from './template';
import { commonVariables, trafficVariables } from './variables';

/** On loopback all visitors have one address, so they are this device unless the header names another. */
const VISITOR = { mac: '02:00:00:00:00:01', header: 'x-simulated-mac' };

const TYPES: Record<string, string | undefined> = {
  html: 'text/html',
  htm: 'text/html',
  txt: 'text/plain',
  js: 'application/javascript',
  css: 'text/css',
  json: 'application/json',
};
const TEMPLATE = /\.(html?|txt)$|^api\.json$/;

interface Visit {
  host: Row;
  mac: string;
  form: URLSearchParams;
  address: string;
  wanted: string;
}

/** The files to try, in order, and what they are told beside the common variables. */
type Answer = [files: string[], variables?: Row];

/** What a customer's browser reaches: the router's own files, by the manual's rules. */
export class HotspotServlet {
  private readonly pages: Pages;
  private readonly challenges = new Challenges();

  constructor(private readonly router: Router) {
    this.pages = new Pages(router.machine);
  }

  /** `address` stands for the hotspot's name in its links. A request for any other host is for an outside site. */
  serve(connection: Connection, address: string): void {
    serveHttp(connection, async (request) => void connection.stream.write(this.reply(request, address)));
  }

  private reply({ url, headers, body }: HttpRequest, address: string): Buffer {
    const { machine, customers } = this.router;
    this.router.catchUp();
    const [path = '', ...query] = url.split('?');
    const form = new URLSearchParams(`${body.toString()}&${query.join('?')}`);
    const host = customers.connect({ mac: headers[VISITOR.header] ?? VISITOR.mac });
    const outside = !/^(127\.0\.0\.1|localhost)\b/.test(headers.host ?? address);
    const wanted = outside ? `http://${headers.host}${url}` : (form.get('dst') ?? '');
    const visit = { host, mac: host['mac-address'] ?? '', form, address, wanted };
    if (outside && this.session(visit)) return htmlReply(200, 'The internet');

    const [files, own] = this.answer(outside ? '/' : path, visit);
    const profile = serverProfileOf(machine, host.server);
    for (const file of files) {
      const text = this.pages.read(profile, file);
      if (text === undefined) continue;
      const type = TYPES[file.split('.').at(-1) ?? ''] ?? 'application/octet-stream';
      if (!TEMPLATE.test(file)) return httpReply(200, type, toBytes(text));
      const page = render(text, { ...this.variables(visit), ...own }, machine.quirks);
      return httpReply(page.status, type, toBytes(page.body), page.headers);
    }
    return htmlReply(404);
  }

  private answer(path: string, visit: Visit): Answer {
    const session = this.session(visit);
    const { 'link-login': login = '', 'link-status': status = '' } = this.variables(visit);
    const redirect = (file: string, to: string): Answer => [[file, 'redirect.html'], { 'link-redirect': to }];
    const traffic = session && trafficVariables(this.router.machine, session);
    switch (path) {
      case '/':
        return session ? redirect('rstatus.html', status) : redirect('rlogin.html', login);
      case '/login':
        return (!session && this.logIn(visit)) || redirect('alogin.html', visit.wanted || status);
      case '/status':
        return session ? [['status.html'], traffic] : redirect('fstatus.html', login);
      case '/logout': {
        if (!session) return redirect('flogout.html', login);
        const last = { ...this.variables(visit), ...traffic, 'logged-in': 'no' };
        this.router.customers.logout(session.row['.id']);
        return [['logout.html'], last];
      }
      default:
        return [[path.slice(1)]];
    }
  }

  /** Undefined once the visitor is in. */
  private logIn(visit: Visit): Answer | undefined {
    const { machine } = this.router;
    const { host, mac, form } = visit;
    const username = form.get('username') ?? '';
    const offersChap = loginMethods(machine, host.server).includes('http-chap');
    const reason = username ? this.refusal(visit, username) : '';
    if (reason === undefined) return undefined;
    const profile = serverProfileOf(machine, host.server);
    const variables = {
      username,
      error: this.pages.worded(profile, reason, { ...this.variables(visit), username }),
      'error-orig': reason,
      ...(offersChap ? this.challenges.give(mac, machine.elapsed) : { 'chap-id': '', 'chap-challenge': '' }),
    };
    if (/^(hotspot is not running|device is blocked)$/.test(reason)) return [['error.html'], variables];
    return [reason ? ['flogin.html', 'login.html'] : ['login.html'], variables];
  }

  private refusal({ mac, form }: Visit, name: string): string | undefined {
    const { machine, customers, quirks } = this.router;
    const sent = form.get('password') ?? '';
    const response = this.challenges.take(mac, machine.elapsed);
    const byChap = response && /^[0-9a-f]{32}$/.test(sent);
    const passwords = usersCalled(machine, name).map(({ password = '' }) => password);
    const password = (byChap ? passwords.find((own) => response(own) === sent) : undefined) ?? sent;
    const result = customers.login({ name, password, mac, method: byChap ? 'http-chap' : 'http-pap' });
    if (result.ok) return undefined;
    if (result.reason === NO_CHALLENGE) return quirks.qrWithoutPap === 'plain-form' ? '' : result.reason;
    const disabled = usersCalled(machine, name).some((user) => user.disabled === 'true');
    return disabled && quirks.disabledUserError === 'other' ? `user ${name} is disabled` : result.reason;
  }

  private session({ mac }: Visit): Session | undefined {
    return sessionsOnDevice(this.router.machine, mac)[0];
  }

  private variables(visit: Visit): Row {
    return commonVariables(this.router.machine, visit.host, this.session(visit), visit);
  }
}
