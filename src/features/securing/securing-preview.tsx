import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { AdministratorFields, FACTORY_LOGIN } from '@/connection/administrator/administrator-fields';
import { useDevice } from '@/connection/administrator/use-device';
import { useConnection } from '@/connection/connection';
import { readTypedInteger } from '@/hotspot/input/typed-text';
import { secureConnection, type SecuringPlan, type SecuringStep } from '@/hotspot/securing/secure-connection';
import { readPassword } from '@/storage/passwords';
import { Icon, type IconName } from '@/ui/controls/icon';
import { ExplainedError } from '@/ui/feedback/error-text';
import { Notice } from '@/ui/feedback/notice';
import { showToast } from '@/ui/feedback/toast';
import { FieldFrame, Input } from '@/ui/forms/input';
import { useAction } from '@/ui/hooks/use-action';
import { Row } from '@/ui/layout';
import { WorkSheet } from '@/ui/overlays/work-sheet';
import { Text } from '@/ui/text';
import { throwUnlessDone } from './explain-outcome';

const ICONS: Record<SecuringStep, IconName> = {
  certificate: 'certificate-outline',
  service: 'lock-outline',
  trust: 'key-outline',
  account: 'account-lock-outline',
};

interface Props {
  plan: SecuringPlan & { hasNoPassword: boolean };
  /** For what an earlier run left half done. */
  undo: ReactNode;
  onClose: () => void;
}

export function SecuringPreview({ plan, undo, onClose }: Props): ReactNode {
  const { t } = useTranslation(['securing', 'common']);
  const { router } = useConnection();
  const device = useDevice(router.id);
  const [typed, setTyped] = useState(FACTORY_LOGIN);
  const [port, setPort] = useState('');
  const { steps, forwardedTo, isAdministrator, hasNoPassword } = plan;

  function forwardedPort(): number | undefined {
    if (forwardedTo === undefined) return undefined;
    const value = readTypedInteger(port) ?? 0;
    if (value >= 1 && value <= 65535) return value;
    throw new ExplainedError(
      `${t('forwarded.label')}: ${t('common:invalid.range', { least: 1, most: 65535 })}`,
    );
  }

  const work = useAction(async () => {
    const password = isAdministrator ? await readPassword(router.passwordRef) : null;
    const login = password === null ? typed : { username: router.username, password };
    throwUnlessDone(await secureConnection(device, login, forwardedPort()), login.username);
    showToast(t('secure'));
  });

  return (
    <WorkSheet
      title={t('title')}
      work={work}
      button={{ kind: 'primary', label: t('start') }}
      onClose={onClose}
    >
      {steps.map((step) => (
        <Row key={step} style={{ alignItems: 'flex-start' }}>
          <Icon name={ICONS[step]} color="accent" size={22} />
          <Text style={{ flex: 1 }}>{t(`steps.${step}`, { username: router.username })}</Text>
        </Row>
      ))}
      {forwardedTo !== undefined && (
        <FieldFrame label={t('forwarded.label')} hint={t('forwarded.hint', { port: forwardedTo })}>
          <Input label={t('forwarded.label')} inputMode="numeric" value={port} onChangeText={setPort} />
        </FieldFrame>
      )}
      {!isAdministrator && <AdministratorFields login={typed} onChange={setTyped} onSubmit={work.start} />}
      <Text kind="small" color="muted">
        {t('harmless')}
      </Text>
      {Platform.OS === 'web' && <Notice icon="monitor" title={t('inBrowser')} />}
      {hasNoPassword && (
        <Notice tone="warning" {...t('noPassword', { returnObjects: true, username: router.username })} />
      )}
      {!work.busy && undo}
    </WorkSheet>
  );
}
