import type { Cause } from './cause';
import type { Service } from './survey';

/** Commands for the operator to paste into the router's terminal. The app never runs them. */
export interface Remedy {
  purpose: 'certificate' | 'enable' | 'enable-rest' | 'addresses' | 'account';
  commands: string[];
}

const APP_ACCOUNT = 'hotspot-monitor';
const CERTIFICATE = 'hotspot-monitor';
const ENCRYPTED_API: Service = { protocol: 'api', tls: true };

export function serviceName({ protocol, tls }: Service): 'www' | 'www-ssl' | 'api' | 'api-ssl' {
  return `${protocol === 'rest' ? 'www' : 'api'}${tls ? '-ssl' : ''}`;
}

/** `newPassword` is for the account that the commands create, in letters and digits only. */
export function remediesFor(cause: Cause, service: Service, newPassword: string): Remedy[] {
  switch (cause) {
    case 'port-closed':
    case 'no-certificate':
    case 'unreadable-key':
      return enable(service);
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
    case 'missing-policy':
      return [createAccount(service, newPassword)];
    default:
      return [];
  }
}

export function createAccount({ protocol }: Service, password: string): Remedy {
  // RouterOS 6 does not know `rest-api`, and REST needs `api` as well.
  const policy = `read,write,sensitive,reboot,api${protocol === 'rest' ? ',rest-api' : ''}`;
  return {
    purpose: 'account',
    commands: [
      `/user group add name=${APP_ACCOUNT} policy=${policy}`,
      `/user add name=${APP_ACCOUNT} group=${APP_ACCOUNT} password="${password}"`,
    ],
  };
}

function enable(service: Service): Remedy[] {
  const name = serviceName(service);
  if (!service.tls) return [{ purpose: 'enable', commands: [`/ip service enable ${name}`] }];
  return [
    {
      purpose: 'certificate',
      commands: [
        `/certificate add name=${CERTIFICATE} common-name=${CERTIFICATE} key-size=2048 days-valid=3650`,
        `/certificate sign ${CERTIFICATE}`,
      ],
    },
    { purpose: 'enable', commands: [`/ip service set ${name} certificate=${CERTIFICATE} disabled=no`] },
  ];
}
