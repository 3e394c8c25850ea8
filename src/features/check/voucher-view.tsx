import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfiles } from '@/connection/router-data';
import { ReadOnlyNotice } from '@/connection/use-access';
import { useEvidence } from '@/connection/use-evidence';
import { statusOf, type Reading } from '@/hotspot/check/lookup';
import { verdictOf, type Verdict } from '@/hotspot/check/verdict';
import type { Evidence } from '@/hotspot/voucher/evidence';
import { Button } from '@/ui/controls/button';
import { ErrorNotice } from '@/ui/feedback/notice';
import { Loading } from '@/ui/feedback/states';
import { useFormat } from '@/ui/format/use-format';
import { Column, Grid, Row } from '@/ui/layout';
import { useDeviceNames } from '../devices/device-data';
import { Allowance } from './allowance';
import type { FixName } from './use-fix';
import { useFixes } from './use-fixes';
import { VerdictSign } from './verdict-sign';
import { VoucherStory } from './voucher-story';

const LOOKS: Record<Verdict, { tone: 'good' | 'warning' | 'danger'; remedies: FixName[] }> = {
  voided: { tone: 'danger', remedies: [] },
  disabled: { tone: 'danger', remedies: ['enable'] },
  expired: { tone: 'danger', remedies: ['renew', 'addTime'] },
  overdue: { tone: 'warning', remedies: ['renew', 'addTime'] },
  'out-of-time': { tone: 'danger', remedies: ['addTime', 'renew'] },
  'out-of-data': { tone: 'danger', remedies: ['addData', 'renew'] },
  'profile-missing': { tone: 'danger', remedies: ['changePlan'] },
  tied: { tone: 'warning', remedies: ['free'] },
  'in-use-elsewhere': { tone: 'warning', remedies: ['disconnect'] },
  fine: { tone: 'good', remedies: [] },
};

interface Props {
  reading: Reading;
  /** The customer's MAC address, when that is what was typed. */
  device?: string;
  /** A fix whose sheet opens at once, where it applies. */
  fix?: string;
}

export function VoucherView(props: Props): ReactNode {
  const evidence = useEvidence();
  return evidence ? <JudgedVoucher {...props} evidence={evidence} /> : <Loading />;
}

function JudgedVoucher({ reading, device, fix, evidence }: Props & { evidence: Evidence }): ReactNode {
  const { user, sessions } = reading;
  const { t } = useTranslation('check');
  const format = useFormat();
  const { isFetching, refetch } = useProfiles();
  const names = useDeviceNames({ enabled: user.macAddress !== '' || sessions.length > 0 });
  const status = statusOf(reading, evidence);
  const verdict = verdictOf(reading, evidence, device);
  const { offered, error, sheet } = useFixes(reading, status, fix);

  // The plan may be newer than the list of plans.
  const planMissing = verdict === 'profile-missing';
  useEffect(() => void (planMissing && refetch()), [planMissing, refetch]);

  const { tone, remedies } = LOOKS[verdict];
  const holders = verdict === 'tied' ? [user] : sessions;
  const words = t(`verdict.${verdict}`, {
    returnObjects: true,
    device: holders
      .map(({ macAddress }) =>
        names.has(macAddress) ? `${names.get(macAddress)} (${macAddress})` : macAddress,
      )
      .join(', '),
    time: format.duration(user.timeLimit),
    data: format.bytes(user.dataLimit),
  });
  return (
    <>
      <Grid cellWidth={440}>
        <Column>
          {planMissing && isFetching ? (
            <Loading />
          ) : (
            <VerdictSign
              name={user.name}
              tone={tone}
              {...words}
              actions={remedies.flatMap((remedy) => offered.filter(({ name }) => name === remedy))}
            />
          )}
          <ErrorNotice error={error} />
          <ReadOnlyNotice />
          <Allowance
            reading={reading}
            status={status}
            plan={evidence.allProfiles.find(({ name }) => name === user.profile)}
          />
          <Row wrap>
            {offered
              .filter(({ name }) => !remedies.includes(name))
              .map(({ name, ...action }) => (
                <Button key={name} grow {...action} />
              ))}
          </Row>
        </Column>
        <Column>
          <VoucherStory reading={reading} evidence={evidence} deviceNames={names} />
        </Column>
      </Grid>
      {sheet}
    </>
  );
}
