import { type } from 'arktype';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findService } from '@/routeros/connection-test/find-service';
import type { Certificate } from '@/routeros/tls/certificate';
import { useAbortable } from '@/ui/hooks/use-abortable';
import { useConfirm } from '@/ui/overlays/confirm';
import { draftEndpoint, type Approval } from './router-draft';
import { connectionFields, PRESUMED_SERVICE, serviceFields, type ConnectionFields } from './router-fields';
import type { RouterDraft } from './use-router-draft';

interface Review {
  certificate: Certificate;
  host: string;
  onTrust: (pinnedKey: string) => void;
  onClose: () => void;
}

interface Settled<Fields> {
  fields: Fields;
  approval: Approval | undefined;
}

/** Each of its promises resolves with undefined when the operator declines, or has moved on. */
export interface ServiceSettler {
  /** Where the operator chose no service: finds the best, asks before a key or clear text, and fills in the form. */
  find: <Fields extends ConnectionFields>(fields: Fields) => Promise<Settled<Fields> | undefined>;
  askToTrust: (certificate: Certificate, at: Approval) => Promise<Approval | undefined>;
  /** The certificate that is being asked about. */
  review: Review | undefined;
}

export function useSettleService({ form, approval, approve }: RouterDraft): ServiceSettler {
  const { t } = useTranslation('routers');
  const confirm = useConfirm();
  const searching = useAbortable();
  const [review, setReview] = useState<Review>();
  /** The address whose service the form shows. */
  const foundAt = useRef('');

  async function askToTrust(
    certificate: Certificate,
    { host, port }: Approval,
  ): Promise<Approval | undefined> {
    const pinnedKey = await new Promise<string | undefined>((resolve) =>
      setReview({ certificate, host, onTrust: resolve, onClose: () => resolve(undefined) }),
    );
    setReview(undefined);
    if (!pinnedKey) return undefined;
    approve({ host, port, pinnedKey });
    return { host, port, pinnedKey };
  }

  const find: ServiceSettler['find'] = async (typed) => {
    const { host, port, search } = typed;
    if (search === 'nowhere' || foundAt.current === `${host} ${port}`) return { fields: typed, approval };
    const address = { host, port: search === 'this-port' ? port : undefined };
    const signal = searching.begin();
    const found = await findService(address, signal);
    const now = connectionFields(form.getValues());
    const movedOn = now instanceof type.errors || now.host !== host || now.search !== search;
    if (signal.aborted || movedOn) return undefined;

    const endpoint = found?.endpoint ?? {
      ...PRESUMED_SERVICE,
      host,
      port: address.port ?? PRESUMED_SERVICE.port,
    };
    const service = { ...serviceFields(endpoint), allowSelfSigned: found?.certificate !== undefined };
    const fields = { ...typed, ...service, port: endpoint.port };
    let approved = approval;
    if (found?.certificate && draftEndpoint(fields, approval).pinnedKey !== found.certificate.keyHash) {
      approved = await askToTrust(found.certificate, endpoint);
      if (!approved) return undefined;
    }
    if (!endpoint.tls && !(await confirm(t('form.clearQuestion', { returnObjects: true, host }))))
      return undefined;
    form.setValues(service, { shouldDirty: true });
    foundAt.current = found ? `${host} ${endpoint.port}` : '';
    return { fields, approval: approved };
  };

  return { find, askToTrust, review };
}
