import { arktypeResolver } from '@hookform/resolvers/arktype';
import { type } from 'arktype';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { Endpoint, Login } from '@/routeros/endpoint';
import { readPassword } from '@/storage/passwords';
import type { SavedRouter } from '@/storage/tables/routers';
import { draftEndpoint, passwordSource, startingApproval, type Approval } from './router-draft';
import {
  connectionFields,
  routerFields,
  startingFields,
  type ConnectionFields,
  type RouterForm,
} from './router-fields';

export interface RouterDraft {
  form: RouterForm;
  approval: Approval | undefined;
  approve: (approval: Approval) => void;
  /** Each is undefined while the form lacks something for it. */
  fields?: ConnectionFields;
  endpoint?: Endpoint;
  login?: Login;
  hostChanged: boolean;
}

/** The form, and the connection that it describes at this moment. */
export function useRouterDraft(saved: SavedRouter | undefined): RouterDraft {
  const form = useForm({ resolver: arktypeResolver(routerFields), defaultValues: startingFields(saved) });
  const [approval, approve] = useState(startingApproval(saved));
  const savedPassword = useSavedPassword(saved?.passwordRef);
  const fields = connectionFields(useWatch({ control: form.control }));
  if (fields instanceof type.errors) return { form, approval, approve, hostChanged: false };

  const source = passwordSource(fields, approval, saved);
  const password = { typed: fields.password, saved: savedPassword, 'must-retype': null }[source];
  return {
    form,
    approval,
    approve,
    fields,
    endpoint: draftEndpoint(fields, approval),
    login: password === null ? undefined : { username: fields.username, password },
    hostChanged: source === 'must-retype',
  };
}

function useSavedPassword(ref: string | undefined): string | null {
  const [password, setPassword] = useState<string | null>(null);
  useEffect(() => {
    // One that cannot be read is asked for when a test needs it.
    if (ref) readPassword(ref).then(setPassword, () => undefined);
  }, [ref]);
  return password;
}
