import { useId, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/connection/connection';
import { QueryView } from '@/connection/query-view';
import { RouterScreen } from '@/connection/router-screen';
import { useRouterQuery } from '@/connection/use-router-query';
import { useRouterTarget } from '@/connection/use-router-target';
import { isReadable, type Card } from '@/hotspot/printing/card';
import { readChosenCards } from '@/hotspot/printing/chosen-cards';
import type { UserRef } from '@/hotspot/users/change-users';
import { Button } from '@/ui/controls/button';
import { Chips } from '@/ui/controls/chips';
import { Notice } from '@/ui/feedback/notice';
import { EmptyState } from '@/ui/feedback/states';
import { FieldFrame } from '@/ui/forms/input';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { PrintReceipts } from './print-receipts';
import { PrintSheets } from './print-sheets';
import { PrintSlip } from './print-slip';
import { useChoices } from './use-choices';
import { usePrintJob } from './use-print';

const MEDIA = ['a4', 'letter', 'roll58', 'roll80'] as const;
const NONE: Card[] = [];

export function PrintScreen(): ReactNode {
  const job = usePrintJob();
  if (job && 'slip' in job) return <PrintSlip slip={job.slip} />;
  if (job && 'users' in job) return <PrintUsers chosen={job.users} />;
  return <PrintVouchers vouchers={job?.vouchers ?? NONE} />;
}

function PrintUsers({ chosen }: { chosen: readonly UserRef[] }): ReactNode {
  const { t } = useTranslation('printing');
  const target = useRouterTarget();
  const [usedToo, setUsedToo] = useState(false);
  const query = useRouterQuery({
    key: ['vouchers-to-print', useId()],
    read: (run) => readChosenCards({ ...target, run }, chosen),
    freshSeconds: Infinity,
  });
  const found = query.data;
  const vouchers = useMemo(() => found?.filter(({ used }) => usedToo || !used), [found, usedToo]);
  if (found && vouchers) {
    const [gone, used] = [chosen.length - found.length, found.length - vouchers.length];
    const notices = gone + used > 0 && (
      <>
        {gone > 0 && <Notice tone="warning" title={t('gone', { count: gone })} />}
        {used > 0 && (
          <Notice
            tone="warning"
            title={t('used.title', { count: used })}
            text={t('used.text')}
            actions={[{ label: t('used.include'), onPress: () => setUsedToo(true) }]}
          />
        )}
      </>
    );
    return <PrintVouchers vouchers={vouchers} notices={notices} />;
  }
  return (
    <RouterScreen title={t('title')}>
      <QueryView query={query} />
    </RouterScreen>
  );
}

function PrintVouchers({
  vouchers: all,
  notices,
}: {
  vouchers: readonly Card[];
  notices?: ReactNode;
}): ReactNode {
  const { t } = useTranslation(['printing', 'site']);
  const go = useGo();
  const choosing = useChoices();
  const vouchers = useMemo(() => all.filter(isReadable), [all]);
  const hidden = all.length - vouchers.length;
  const leftOut = (
    <>
      {hidden > 0 && (
        <Notice tone="warning" title={t('hidden.title', { count: hidden })} text={t('hidden.text')} />
      )}
      {notices}
    </>
  );
  if (vouchers.length === 0) {
    return (
      <RouterScreen neverStale title={t('title')}>
        {leftOut}
        {hidden === 0 && !notices && (
          <EmptyState icon="printer" title={t('empty.title')} text={t('empty.text')} />
        )}
      </RouterScreen>
    );
  }

  const remembered = vouchers.length === 1 ? 'mediumForOne' : 'mediumForMany';
  const medium = choosing.choices[remembered];
  const children = (
    <>
      <Row wrap style={{ justifyContent: 'space-between' }}>
        <Text kind="heading">{t('vouchers', { count: vouchers.length })}</Text>
        <Button
          kind="quiet"
          icon="storefront-outline"
          label={t('site:title')}
          onPress={() => go.push('site')}
        />
      </Row>
      {leftOut}
      <FieldFrame label={t('paper.label')}>
        <Chips
          label={t('paper.label')}
          options={MEDIA.map((value) => ({ value, label: t(`paper.${value}`) }))}
          selected={[medium]}
          onPress={(chosen) => choosing.choose({ [remembered]: chosen })}
        />
      </FieldFrame>
    </>
  );
  const shared = { vouchers, choosing, children };
  if (medium === 'a4' || medium === 'letter') return <PrintSheets paper={medium} {...shared} />;
  return <PrintReceipts roll={medium} {...shared} />;
}
