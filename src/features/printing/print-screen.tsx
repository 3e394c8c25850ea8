import { useId, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isReadable, readVouchers, type Voucher } from '@/hotspot/printing/voucher';
import { Button } from '@/ui/button';
import { Chips } from '@/ui/chips';
import { FieldFrame } from '@/ui/forms/input';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';
import { useGo } from '../connection/connection';
import { QueryView } from '../connection/query-view';
import { RouterScreen } from '../connection/router-screen';
import { useRouterQuery } from '../connection/use-router-query';
import { PrintReceipts } from './print-receipts';
import { PrintSheets } from './print-sheets';
import { useChoices } from './use-choices';
import { usePrintJob } from './use-print';

const MEDIA = ['a4', 'letter', 'roll58', 'roll80'] as const;
const NONE: Voucher[] = [];

export function PrintScreen(): ReactNode {
  const job = usePrintJob();
  if (job && 'userIds' in job) return <PrintUsers ids={job.userIds} />;
  return <PrintVouchers vouchers={job?.vouchers ?? NONE} gone={0} />;
}

function PrintUsers({ ids }: { ids: readonly string[] }): ReactNode {
  const { t } = useTranslation('printing');
  const query = useRouterQuery({
    key: ['vouchers-to-print', useId()],
    read: (run) => readVouchers(run, ids),
    freshSeconds: Infinity,
  });
  if (query.data) return <PrintVouchers vouchers={query.data} gone={ids.length - query.data.length} />;
  return (
    <RouterScreen title={t('title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </RouterScreen>
  );
}

function PrintVouchers({ vouchers: all, gone }: { vouchers: readonly Voucher[]; gone: number }): ReactNode {
  const { t } = useTranslation('printing');
  const go = useGo();
  const choosing = useChoices();
  const vouchers = useMemo(() => all.filter(isReadable), [all]);
  const hidden = all.length - vouchers.length;
  const leftOut = (
    <>
      {hidden > 0 && (
        <Notice tone="warning" title={t('hidden.title', { count: hidden })} text={t('hidden.text')} />
      )}
      {gone > 0 && <Notice tone="warning" title={t('gone', { count: gone })} />}
    </>
  );
  if (vouchers.length === 0) {
    return (
      <RouterScreen neverStale title={t('title')}>
        {leftOut}
        {hidden === 0 && <EmptyState icon="printer" title={t('empty.title')} text={t('empty.text')} />}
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
          label={t('nameAndLogo')}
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
