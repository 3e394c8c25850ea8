import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Finding } from '@/hotspot/setup/finding';
import type { Connected } from '@/routeros/connection-test/diagnose';
import { setUpAccount, type AccountAdvice } from '@/routeros/connection-test/remedies';
import { Notice } from '@/ui/feedback/notice';
import { FindingNotice } from '../setup/finding-notice';
import { CommandsButton } from './commands';

interface Props {
  connected: Connected;
  advice: AccountAdvice;
  findings: readonly Finding[];
}

export function ConnectedNotice({ connected, advice, findings }: Props): ReactNode {
  const { t } = useTranslation('connectionTest');
  const { board, version, canWrite, canReadPasswords } = connected;
  const limit = !canWrite ? 'readOnly' : !canReadPasswords && 'masked';
  return (
    <>
      <Notice
        tone="good"
        title={t('connected.title')}
        text={board ? t('connected.board', { board, version }) : t('connected.version', { version })}
      />
      {findings.map(({ trouble, commands }) => (
        // Changes are made only to a router that is saved and open, so here every fix is given as commands.
        <FindingNotice key={trouble} finding={{ trouble, commands }} />
      ))}
      {limit && (
        <Notice tone="warning" title={t(`${limit}.title`)} text={t(`${limit}.text`)}>
          <CommandsButton remedies={[setUpAccount({ ...advice, version })]} />
        </Notice>
      )}
    </>
  );
}
