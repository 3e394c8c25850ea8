import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { amountNoted, fleetToday, type RouterDay } from '@/hotspot/figures/fleet-takings';
import { useFormat } from '@/ui/format/use-format';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { MOST_FRAME_ZOOM, space } from '@/ui/theme';

/** A router that the list logs in to is read more often than this. */
const FRESH_MS = 90_000;

/** Undefined for a fresh figure. */
function useAgeText(): (readAt: number) => string | undefined {
  const { t } = useTranslation('routers');
  const format = useFormat();
  return (readAt) => {
    if (Math.abs(Date.now() - readAt) < FRESH_MS) return undefined;
    const sameDay = new Date(readAt).toDateString() === new Date().toDateString();
    return t('takings.asOf', { time: format.phoneTime(readAt, sameDay ? 'minute' : 'full') });
  };
}

/** A figure from an earlier day goes under its own date. */
export function RouterTakings({ note, today, currency }: RouterDay): ReactNode {
  const { t } = useTranslation('sales');
  const format = useFormat();
  const age = useAgeText()(note.readAt);
  const isToday = note.day === today;
  return (
    <Row wrap style={{ rowGap: 0, alignItems: 'baseline' }}>
      <Text kind="label" color="muted">
        {isToday ? t('ranges.today') : format.wallTime(note.day, 'day')}
      </Text>
      <Text kind={isToday ? 'heading' : 'label'} color={isToday ? 'ink' : 'muted'}>
        {format.money(amountNoted(note), currency)}
      </Text>
      {age && (
        <Text kind="small" color="muted" style={{ flexShrink: 1 }}>
          {age}
        </Text>
      )}
    </Row>
  );
}

export function FleetTakings({ days, saved }: { days: readonly RouterDay[]; saved: number }): ReactNode {
  const { t } = useTranslation('routers');
  const format = useFormat();
  const ageText = useAgeText();
  const { sums = [], routers = 0, readAt = Date.now() } = fleetToday(days) ?? {};
  const amounts = sums
    .filter(({ amount }, index) => amount > 0 || index === 0)
    .map(({ amount, currency }) => format.money(amount, currency));
  const part = t('takings.read', { read: format.number(routers), saved: format.number(saved) });
  return (
    <Column style={{ gap: 0, padding: space.md / 2, paddingHorizontal: space.md }}>
      <Text kind="label" color="muted">
        {t('takings.all')}
      </Text>
      <Text kind="figure" maxFontSizeMultiplier={MOST_FRAME_ZOOM}>
        {amounts.join(' · ') || '–'}
      </Text>
      <Text kind="small" color="muted">
        {[part, ageText(readAt)].filter(Boolean).join(' · ')}
      </Text>
    </Column>
  );
}
