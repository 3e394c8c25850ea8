import { APP_NAME, appPolicies } from '../menus/access';
import { terminalLine, type RowChange } from '../terminal';
import type { Problem } from './diagnose';
import type { Service } from './survey';

/** Commands for the operator to paste into the router's terminal. The app never runs them. */
export interface Remedy {
  purpose: 'certificate' | 'enable' | 'version-6' | 'enable-rest' | 'addresses' | 'account' | 'rights';
  commands: string[];
}

const ENCRYPTED_API: Service = { protocol: 'api', tls: true };

export function serviceName({ protocol, tls }: Service): 'www' | 'www-ssl' | 'api' | 'api-ssl' {
  return `${protocol === 'rest' ? 'www' : 'api'}${tls ? '-ssl' : ''}`;
}

/** What a new or mended account needs to know. */
export interface AccountAdvice {
  service: Service;
  /** Of the router, once it is known. */
  version?: string;
  /** In letters and digits only. */
  newPassword: string;
  /** The account whose password the router has just accepted. */
  loggedInAs?: string;
}

export function remediesFor({ cause, hasRest }: Problem, advice: AccountAdvice): Remedy[] {
  const { service } = advice;
  switch (cause) {
    case 'port-closed':
    case 'no-certificate':
      return [...enable(service), ...(service.protocol === 'rest' && !hasRest ? [onVersion6(service)] : [])];
    case 'no-rest':
    case 'login-page':
      return enable(ENCRYPTED_API);
    case 'rest-disabled': {
      const setting = service.tls ? 'rest-secure' : 'rest-plain';
      return [{ purpose: 'enable-rest', commands: [`/ip service webserver set ${setting}=yes`] }];
    }
    case 'address-not-allowed':
      return [{ purpose: 'addresses', commands: [`/ip service print where name=${serviceName(service)}`] }];
    case 'wrong-password':
      return [setUpAccount({ ...advice, loggedInAs: undefined })];
    case 'missing-policy':
      return [setUpAccount(advice)];
    default:
      return [];
  }
}

/** Works whether or not the group and the account exist. A password that has just worked stays. */
export function setUpAccount({ service, version = '', newPassword, loggedInAs }: AccountAdvice): Remedy {
  const key = { name: APP_NAME };
  const policy = appPolicies(version, service.protocol === 'rest').join(',');
  const keepsPassword = loggedInAs === APP_NAME;
  const login = { group: APP_NAME, disabled: 'no', ...(!keepsPassword && { password: newPassword }) };
  const rows: RowChange[] = [
    { menu: '/user/group', key, after: { policy } },
    { menu: '/user', key, after: login },
  ];
  const added = keepsPassword ? rows.slice(0, 1) : rows;
  return {
    purpose: keepsPassword ? 'rights' : 'account',
    commands: [...added, ...rows.map((row) => ({ ...row, before: {} }))].map(terminalLine),
  };
}

const CERTIFY: Remedy = {
  purpose: 'certificate',
  commands: [
    `/certificate add name=${APP_NAME} common-name=${APP_NAME} key-size=2048 days-valid=3650`,
    `/certificate sign ${APP_NAME}`,
  ],
};

function switchOn(service: Service): string {
  const name = serviceName(service);
  return service.tls
    ? `/ip service set ${name} certificate=${APP_NAME} disabled=no`
    : `/ip service enable ${name}`;
}

function enable(service: Service): Remedy[] {
  return [...(service.tls ? [CERTIFY] : []), { purpose: 'enable', commands: [switchOn(service)] }];
}

/** For a router that has not shown its version. The line does nothing on RouterOS 7. */
function onVersion6({ tls }: Service): Remedy {
  const line = `:if ([/system resource get version] ~ "^6") do={${switchOn({ protocol: 'api', tls })}}`;
  return { purpose: 'version-6', commands: [line] };
}
