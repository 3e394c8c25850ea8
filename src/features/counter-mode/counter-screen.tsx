import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/connection/connection';
import { useCounterMode } from '@/connection/counter-mode';
import { RouterScreen } from '@/connection/router-screen';
import { UnsentNotice } from '@/connection/unsent-entries';
import { useSalesSync } from '@/connection/use-sales';
import { Button } from '@/ui/controls/button';
import { Icon, type IconName } from '@/ui/controls/icon';
import { Row } from '@/ui/layout';
import { Tile } from '@/ui/layout/tile';
import { ListRow } from '@/ui/lists/list-row';
import { Text } from '@/ui/text';
import { PaymentSheet } from '../sellers/payment-sheet';
import { DutySheet } from './duty-sheet';
import { LeaveSheet } from './leave-sheet';
import { StartScreen } from './start-screen';

/** Each must be among the routes that open in counter mode. */
const JOBS = {
  check: 'text-search',
  members: 'home-account',
  till: 'cash-register',
} satisfies Record<string, IconName>;

export function CounterScreen(): ReactNode {
  const mode = useCounterMode();
  return mode ? <CounterHome person={mode.person} /> : <StartScreen />;
}

function CounterHome({ person }: { person: string }): ReactNode {
  const { t } = useTranslation(['counter', 'sellers', 'sell']);
  const go = useGo();
  // In the Dashboard's place, it keeps the router's clock and the shop's details current. No long read holds up a sale.
  useSalesSync('tile', { wholeReadLimit: 0 });
  const [sheet, setSheet] = useState<'payment' | 'duty' | 'leave'>();
  const close = (): void => setSheet(undefined);
  return (
    <RouterScreen neverStale leading={null} title={t('title')}>
      <Tile
        mango
        aria-label={t('sell:title')}
        style={{ minHeight: 132, flexGrow: 0, justifyContent: 'center' }}
        onPress={() => go.push('sell')}
      >
        <Row wrap style={{ justifyContent: 'center' }}>
          <Icon name="ticket-confirmation" color="onMango" size={36} />
          <Text kind="hero" color="onMango" maxFontSizeMultiplier={1.2} style={{ flexShrink: 1 }}>
            {t('sell:title')}
          </Text>
        </Row>
      </Tile>
      <Tile flush style={{ flexGrow: 0 }}>
        {(Object.keys(JOBS) as (keyof typeof JOBS)[]).map((job) => (
          <ListRow key={job} icon={JOBS[job]} title={t(`jobs.${job}`)} onPress={() => go.push(job)} />
        ))}
        <ListRow
          icon="account-cash-outline"
          title={t('sellers:payment.fromSeller')}
          onPress={() => setSheet('payment')}
        />
        <ListRow
          icon="account-outline"
          title={t('duty.label')}
          subtitle={person}
          onPress={() => setSheet('duty')}
        />
      </Tile>
      <UnsentNotice />
      <Button kind="quiet" icon="lock-outline" label={t('leave.title')} onPress={() => setSheet('leave')} />
      {sheet === 'payment' && <PaymentSheet onClose={close} />}
      {sheet === 'duty' && <DutySheet person={person} onClose={close} />}
      {sheet === 'leave' && <LeaveSheet onClose={close} />}
    </RouterScreen>
  );
}
