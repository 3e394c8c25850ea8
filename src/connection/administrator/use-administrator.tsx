import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { grantRights, isAdministrator } from '@/hotspot/securing/rights';
import type { RouterClient } from '@/routeros/client';
import type { Run } from '@/routeros/command';
import { ExplainedError } from '@/ui/feedback/error-text';
import { Notice } from '@/ui/feedback/notice';
import { useAction } from '@/ui/hooks/use-action';
import { WorkSheet } from '@/ui/overlays/work-sheet';
import { Text } from '@/ui/text';
import { useConnection } from '../connection';
import { AdministratorFields, FACTORY_LOGIN } from './administrator-fields';
import { useDevice } from './use-device';

interface Question {
  rights: readonly string[];
  answer: (client: RouterClient | undefined) => void;
}

export interface Administrator {
  /**
   * For work that needs these policies, which the saved account lacks. Resolves with the way to the router as
   * an administrator, or with undefined if the operator declines. The login lasts until the screen is left.
   */
  ask: (rights: readonly string[]) => Promise<Run | undefined>;
  /** Render it. */
  sheet: ReactNode;
}

export function useAdministrator(): Administrator {
  const [question, setQuestion] = useState<Question>();
  const loggedIn = useRef<RouterClient>(undefined);
  useEffect(() => () => loggedIn.current?.close(), []);

  async function ask(rights: readonly string[]): Promise<Run | undefined> {
    loggedIn.current ??= await new Promise<RouterClient | undefined>((answer) =>
      setQuestion({ rights, answer }),
    );
    setQuestion(undefined);
    return loggedIn.current?.run;
  }
  return { ask, sheet: question && <AdministratorSheet {...question} /> };
}

function AdministratorSheet({ rights, answer }: Question): ReactNode {
  const { t } = useTranslation(['securing', 'routers']);
  const { router, reconnect } = useConnection();
  const device = useDevice(router.id);
  const [login, setLogin] = useState(FACTORY_LOGIN);

  const work = useAction(async () => {
    const { username, password } = login;
    const client = device.open({ ...router, username }, password);
    try {
      if (!(await isAdministrator(client.run, username)))
        throw new ExplainedError(t('administrator.notOne', { username }));
      // An open login keeps the rights that it started with.
      if (await grantRights(client.run, router.username, rights)) void reconnect();
    } catch (error) {
      client.close();
      throw error;
    }
    answer(client);
  });

  return (
    <WorkSheet
      title={t('administrator.title')}
      work={work}
      button={{ kind: 'primary', label: t('administrator.continue') }}
      onClose={() => answer(undefined)}
    >
      <Text>{t('administrator.why', { username: router.username })}</Text>
      {!router.useHttps && (
        <Notice tone="warning" {...t('routers:form.clearText', { returnObjects: true })} />
      )}
      <AdministratorFields login={login} onChange={setLogin} onSubmit={work.start} />
    </WorkSheet>
  );
}
