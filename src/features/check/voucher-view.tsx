import { useEffect, type ReactNode } from 'react';
import { useProfiles } from '@/connection/router-data';
import { ReadOnlyNotice } from '@/connection/use-access';
import { useEvidence } from '@/connection/use-evidence';
import { statusOf, type Reading } from '@/hotspot/check/lookup';
import { LOGGED_CAUSES, type Verdict } from '@/hotspot/check/verdict';
import { memberOf } from '@/hotspot/members/member';
import type { Evidence } from '@/hotspot/voucher/evidence';
import { Button } from '@/ui/controls/button';
import { ErrorNotice } from '@/ui/feedback/notice';
import { Loading } from '@/ui/feedback/states';
import { Column, Grid, Row } from '@/ui/layout';
import { ClockNotice } from '../expiry/clock-notice';
import { useDeviceNames } from '../devices/device-data';
import { FoundMembers } from '../members/member-links';
import { Allowance } from './allowance';
import { useClues } from './use-clues';
import { useFix, type FixName } from './use-fix';
import { useFixes } from './use-fixes';
import { useVerdict } from './use-verdict';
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
  'other-server': { tone: 'danger', remedies: ['anyServer'] },
  'one-server': { tone: 'warning', remedies: ['anyServer'] },
  tied: { tone: 'warning', remedies: ['free'] },
  'in-use-elsewhere': { tone: 'warning', remedies: ['disconnect'] },
  mistyped: { tone: 'warning', remedies: [] },
  'wrong-password': { tone: 'warning', remedies: [] },
  refused: { tone: 'warning', remedies: [] },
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
  const member = memberOf('hotspot', props.reading.user);
  if (member) return <FoundMembers members={[member]} />;
  return evidence ? <JudgedVoucher {...props} evidence={evidence} /> : <Loading />;
}

function JudgedVoucher({ reading, device, fix: asked, evidence }: Props & { evidence: Evidence }): ReactNode {
  const { user, sessions } = reading;
  const { isFetching, refetch } = useProfiles();
  const names = useDeviceNames({ enabled: user.macAddress !== '' || sessions.length > 0 });
  const clues = useClues(user, device);
  const judge = useVerdict(evidence, names);
  const status = statusOf(reading, evidence);
  const plan = evidence.allProfiles.find(({ name }) => name === user.profile);
  const { verdict, ...words } = judge(reading, clues);
  const fix = useFix((after) => {
    if (LOGGED_CAUSES.some((cause) => cause === verdict)) return judge(after, clues);
    // A router logs a disabled code, or one on the wrong server, as a wrong password.
    clues.dismissFailure();
    return judge(after, { ...clues, failure: undefined });
  });
  const { offered, error, sheet } = useFixes({ reading, status, plan, device, fix, asked });

  // The plan may be newer than the list of plans.
  const planMissing = verdict === 'profile-missing';
  useEffect(() => void (planMissing && refetch()), [planMissing, refetch]);

  const { tone, remedies } = LOOKS[verdict];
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
          <ClockNotice />
          <Allowance reading={reading} status={status} plan={plan} />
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
