import { linkTraffic, pppConnections, secretDetails, secrets } from '@/routeros/menus/ppp';
import type { LoginKind } from './login-kind';
import { readSpeedPlans } from './speed-plans';

const service = 'pppoe';

export const pppoe: LoginKind = {
  logins: secrets,
  details: secretDetails,
  listing: {
    where: { service: ['any', service] },
    fields: secrets.fields.filter((field) => field !== 'service'),
    routerFilters: true,
  },
  newArgs: { service },
  joiningArgs: {},
  redials: true,
  readPlans: readSpeedPlans,
  async readPeople(run) {
    const all = await secretDetails.list(run, undefined, { long: true });
    // Most secrets are for `any` service. One that was last used from an IP address is a VPN's.
    return all.filter(
      (secret) => secret.service === service || /^((\w\w:){5}\w\w)?$/.test(secret.lastCaller),
    );
  },
  readOnline: async (run) =>
    (await pppConnections.list(run, { service }, { long: true })).map(({ name }) => name),
  async readLinks(run, name) {
    const [links, [traffic]] = await Promise.all([
      pppConnections.list(run, { name, service }),
      linkTraffic.list(run, { name: `<${service}-${name}>` }),
    ]);
    return links.map((link) => ({ uploaded: 0, downloaded: 0, ...traffic, ...link }));
  },
  async disconnect(run, name) {
    for (const { id } of await pppConnections.list(run, { name, service }))
      await pppConnections.remove(run, id);
  },
  script: {
    only: ` and service~"^(any|${service})"`,
    // An address of its own would escape the other plan's pool.
    canMove: '(!([:tostr [/ppp secret get $Login remote-address]] ~ "[1-9]"))',
    disconnect: `/ppp active remove [find where name=$Who and service="${service}"]`,
  },
};
