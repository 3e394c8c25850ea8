import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/connection/connection';
import type { ExpiryCheck } from '@/hotspot/expiry/check';
import { expiryVerdict } from '@/hotspot/expiry/verdict';
import { Button } from '@/ui/controls/button';
import { Icon } from '@/ui/controls/icon';
import { useFormat } from '@/ui/format/use-format';
import { Column, Row } from '@/ui/layout';
import { Tile } from '@/ui/layout/tile';
import { Text } from '@/ui/text';
import { useFontScale } from '@/ui/theme/text-size';

const LOOKS = {
  working: { name: 'check-decagram', color: 'good' },
  unproven: { name: 'progress-clock', color: 'accent' },
  update: { name: 'update', color: 'accent' },
  clock: { name: 'clock-alert-outline', color: 'danger' },
  broken: { name: 'alert-octagon', color: 'danger' },
  uncounted: { name: 'alert-octagon', color: 'danger' },
  newer: { name: 'update', color: 'accent' },
  unused: { name: 'timer-off-outline', color: 'muted' },
} as const;

/** The answer to the screen's question. */
export function Verdict({ check }: { check: ExpiryCheck }): ReactNode {
  const { t } = useTranslation('expiry');
  const format = useFormat();
  const go = useGo();
  const verdict = expiryVerdict(check);
  return (
    <Tile style={{ flexGrow: 0 }}>
      <Row wrap gap="md" aria-live="polite">
        <Icon {...LOOKS[verdict]} size={48} />
        <Column gap="xs" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 180 * useFontScale() }}>
          <Text kind="title">{t(`verdict.${verdict}.title`)}</Text>
          <Text kind="small">{t(`verdict.${verdict}.text`)}</Text>
          {check.clock && (
            <Text kind="small" color="muted">
              {t('routerTime', { time: format.wallTime(check.clock.now) })}
            </Text>
          )}
        </Column>
      </Row>
      {verdict === 'unused' && <Button label={t('openProfiles')} onPress={() => go.push('profiles')} />}
    </Tile>
  );
}
