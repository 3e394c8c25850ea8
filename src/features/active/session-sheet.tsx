import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/connection/connection';
import { ReadOnlyNotice, useAccess } from '@/connection/use-access';
import { useRouterQuery } from '@/connection/use-router-query';
import { userOfSession } from '@/hotspot/sessions/session-user';
import type { LiveSession } from '@/hotspot/sessions/speeds';
import { Button } from '@/ui/controls/button';
import { Notice } from '@/ui/feedback/notice';
import { useFormat } from '@/ui/format/use-format';
import { Row } from '@/ui/layout';
import { Facts } from '@/ui/layout/facts';
import { WorkSheet } from '@/ui/overlays/work-sheet';
import { useEndSession } from './use-end-session';

interface Props {
  session: LiveSession;
  deviceName: string | undefined;
  /** It has left the list since the sheet was opened. */
  ended: boolean;
  onClose: () => void;
}

export function SessionSheet({ session, deviceName, ended, onClose }: Props): ReactNode {
  const { t } = useTranslation('active');
  const format = useFormat();
  const go = useGo();
  const { canWrite } = useAccess();
  const end = useEndSession(session, onClose);
  const lookup = useRouterQuery({
    key: ['session-user', session.key],
    read: async (run) => (await userOfSession(run, session)) ?? null,
  });
  // What an earlier visit found may have been removed since.
  const user = (lookup.isFetchedAfterMount && lookup.data) || undefined;
  if (end.asking) return null;

  const { timeLeft, speed } = session;
  return (
    <WorkSheet
      title={session.user}
      work={end}
      button={{
        kind: 'danger',
        icon: 'wifi-off',
        label: t('disconnect.action'),
        disabled: !canWrite || ended,
      }}
      onClose={onClose}
    >
      {ended && !end.busy && <Notice title={t('gone')} />}
      <ReadOnlyNotice />
      <Facts
        facts={[
          [t('facts.device'), deviceName],
          [t('facts.address'), session.address],
          [t('facts.macAddress'), session.macAddress],
          [t('facts.uptime'), format.duration(session.uptime, 3)],
          [t('facts.timeLeft'), timeLeft === undefined ? undefined : format.duration(timeLeft, 3)],
          [t('facts.downloaded'), format.bytes(session.downloaded)],
          [t('facts.uploaded'), format.bytes(session.uploaded)],
          [t('facts.downSpeed'), speed ? format.bitRate(speed.down) : t('measuring')],
          [t('facts.upSpeed'), speed ? format.bitRate(speed.up) : t('measuring')],
        ]}
      />
      <Row wrap>
        <Button
          grow
          label={t('check')}
          disabled={!user || end.busy}
          onPress={() => {
            onClose();
            go.push('check', { userId: user?.id ?? '' });
          }}
        />
        <Button
          grow
          label={t('disable.action')}
          disabled={!user || !canWrite || end.busy}
          onPress={() => end.start(user)}
        />
      </Row>
    </WorkSheet>
  );
}
