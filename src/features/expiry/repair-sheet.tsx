import { useQueryClient } from '@tanstack/react-query';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { useRouterTarget } from '@/connection/use-router-target';
import { ALL_BUT_USERS } from '@/connection/user-table';
import type { ExpiryCheck } from '@/hotspot/expiry/check';
import { repairExpiry, type RepairOutcome } from '@/hotspot/expiry/repair';
import { planRepair, usersTouchedBy, type Repair, type RepairChoices } from '@/hotspot/expiry/repair-plan';
import { CancelOr } from '@/ui/controls/cancel-or';
import { Icon } from '@/ui/controls/icon';
import { ErrorNotice, Notice } from '@/ui/feedback/notice';
import { showToast } from '@/ui/feedback/toast';
import { useFormat } from '@/ui/format/use-format';
import { useAction } from '@/ui/hooks/use-action';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';
import { CutOffNotice } from './cut-off-notice';
import { LeaveOut } from './leave-out';

function useSteps(repair: Repair | undefined): string[] {
  const { t } = useTranslation('expiry');
  const format = useFormat();
  const counted = (
    step: 'move' | 'stamp' | 'mark' | 'record' | 'redate' | 'spare',
    { length: count }: readonly unknown[],
  ): string[] => (count > 0 ? [t(`repair.${step}`, { count })] : []);
  if (!repair) return [];
  if (repair.kind === 'clock') {
    return [
      t('repair.clock', { time: format.wallTime(repair.clock.phoneNow) }),
      ...counted('move', repair.moved),
    ];
  }
  const names = repair.rewrite.map(({ name }) => name);
  return [
    ...(repair.startsMonitor ? [t('repair.monitor')] : []),
    ...(names.length > 0 ? [t('repair.rewrite', { names: names.join(', ') })] : []),
    ...counted('redate', repair.redate),
    ...counted('spare', repair.spare),
    ...counted('stamp', repair.stamp),
    ...counted('mark', repair.count),
    ...counted(
      'record',
      [...repair.stamp, ...repair.count].filter(
        ({ terms, saleRecorded }) => terms.recordsSales && !saleRecorded,
      ),
    ),
  ];
}

interface Props {
  check: ExpiryCheck;
  choices: RepairChoices;
  /** Milliseconds to add to this device's clock. */
  phoneError: number;
  onClose: () => void;
}

export function RepairSheet({ check, choices, phoneError, onClose }: Props): ReactNode {
  const { t } = useTranslation('expiry');
  const target = useRouterTarget();
  const queries = useQueryClient();
  const [leftOut, setLeftOut] = useState<ReadonlySet<string>>(new Set());
  const whole = useMemo(() => planRepair(check, choices), [check, choices]);
  const repair = useMemo(() => planRepair(check, { ...choices, leftOut }), [check, choices, leftOut]);
  const steps = useSteps(repair);
  const [outcome, setOutcome] = useState<RepairOutcome>();
  const action = useAction(async () => {
    if (!repair) return onClose();
    setOutcome(undefined);
    const result = await repairExpiry(target, repair, Date.now() + phoneError).finally(() =>
      queries.invalidateQueries(ALL_BUT_USERS),
    );
    if (result.kind !== 'repaired') return setOutcome(result);
    showToast(t('repair.done'));
    onClose();
  });
  return (
    <Sheet
      title={t('repair.title', { router: useConnection().router.name })}
      onClose={action.busy ? undefined : onClose}
      footer={
        <CancelOr label={t('repair.confirm')} busy={action.busy} onPress={action.start} onCancel={onClose} />
      }
    >
      <ErrorNotice error={action.error} />
      {outcome?.kind === 'changed' && (
        <Notice tone="warning" title={t('repair.changed.title')} text={t('repair.changed.text')} />
      )}
      {outcome?.kind === 'cannot-enforce' && (
        <Notice tone="danger" title={t(`cannotEnforce.${outcome.reason}`)} text={outcome.detail} />
      )}
      <CutOffNotice users={repair?.cutOff ?? []} />
      {steps.map((step) => (
        <Row key={step} style={{ alignItems: 'flex-start' }}>
          <Icon name="wrench-outline" color="accent" size={22} />
          <Text style={{ flex: 1 }}>{step}</Text>
        </Row>
      ))}
      {whole && <LeaveOut users={usersTouchedBy(whole)} leftOut={leftOut} onChange={setLeftOut} />}
    </Sheet>
  );
}
