import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection, useGo } from '@/connection/connection';
import { planRest, planUndo, type Change } from '@/hotspot/setup/change';
import { routerChanges, type KeptChange } from '@/storage/tables/router-changes';
import { Badge } from '@/ui/controls/badge';
import { Button } from '@/ui/controls/button';
import { ErrorNotice } from '@/ui/feedback/notice';
import { useFormat } from '@/ui/format/use-format';
import { useRecords } from '@/ui/hooks/stored';
import { useAction } from '@/ui/hooks/use-action';
import { Column, Row } from '@/ui/layout';
import { Tile } from '@/ui/layout/tile';
import { Text } from '@/ui/text';
import { ChangeSheet } from './change-sheet';

/** What this device has changed on the router, newest first, each with its way back. */
export function KeptChanges(): ReactNode {
  const { t } = useTranslation('setup');
  const format = useFormat();
  const { run, router } = useConnection();
  const go = useGo();
  const kept = [...useRecords(routerChanges, router.id)].sort((one, other) => other.at - one.at);
  const [change, setChange] = useState<Change>();
  const open = useAction(async (plan: typeof planRest, record: KeptChange) => {
    // It also needs a password and the login page, which no list of rows holds.
    if (plan === planRest && record.job === 'hotspot' && record.state === 'applying') go.push('new-hotspot');
    else setChange(await plan(run, record));
  });
  const button = (label: string, plan: typeof planRest, record: KeptChange): ReactNode => (
    <Button label={label} disabled={open.busy} onPress={() => open.start(plan, record)} />
  );
  return (
    <>
      {kept.length > 0 && (
        <Tile title={t('changes')} style={{ flexGrow: 0 }}>
          <ErrorNotice error={open.error} />
          {kept.map((record) => (
            <Row key={record.job} wrap>
              <Column gap="xs" style={{ flexGrow: 1, flexBasis: 150, alignItems: 'flex-start' }}>
                <Text kind="strong">{t(`jobs.${record.job}`)}</Text>
                <Text kind="small" color="muted">
                  {format.phoneTime(record.at)}
                </Text>
                {record.state !== 'applied' && <Badge tone="warning" label={t('unfinished')} />}
              </Column>
              {record.state !== 'applied' && button(t('finish'), planRest, record)}
              {record.state !== 'undoing' && button(t('undo'), planUndo, record)}
            </Row>
          ))}
        </Tile>
      )}
      {change && (
        <ChangeSheet
          change={change}
          title={change.undoes ? t('undoTitle', { job: t(`jobs.${change.job}`) }) : t(`jobs.${change.job}`)}
          onClose={() => setChange(undefined)}
        />
      )}
    </>
  );
}
