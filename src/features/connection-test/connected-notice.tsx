import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Connected } from '@/routeros/connection-test/diagnose';
import { createAccount } from '@/routeros/connection-test/remedies';
import type { Service } from '@/routeros/connection-test/survey';
import { Notice } from '@/ui/feedback/notice';
import { CommandsButton } from './commands';

interface Props {
  connected: Connected;
  service: Service;
  newPassword: string;
}

export function ConnectedNotice({ connected, service, newPassword }: Props): ReactNode {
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
      {limit && (
        <Notice tone="warning" title={t(`${limit}.title`)} text={t(`${limit}.text`)}>
          <CommandsButton remedies={[createAccount(service, newPassword)]} />
        </Notice>
      )}
    </>
  );
}
