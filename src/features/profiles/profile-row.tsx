import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { cardPrice, readPlanHeader } from '@/hotspot/plan';
import { readRateLimit } from '@/hotspot/profiles/speed';
import type { Profile } from '@/routeros/menus/profiles';
import { IconButton } from '@/ui/button';
import { useFormat } from '@/ui/format/use-format';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { useMoney } from '../site/use-site';

interface Props {
  profile: Profile;
  onOpen: () => void;
  /** Absent while nothing may be deleted. */
  onDelete: (() => void) | undefined;
  /** A badge for the state of its plan. */
  children?: ReactNode;
}

export function ProfileRow({ profile, onOpen, onDelete, children }: Props): ReactNode {
  const { t } = useTranslation(['profiles', 'common']);
  const format = useFormat();
  const money = useMoney();
  const { name, rateLimit, sharedUsers, sessionTimeout } = profile;
  const terms = readPlanHeader(profile.onLogin);
  const speed = readRateLimit(rateLimit);
  const rate = (bits: number): string => (bits > 0 ? format.bitRate(bits) : t('common:noLimit'));
  const limited = speed && (speed.download > 0 || speed.upload > 0);

  const facts = [
    limited
      ? t('row.speed', { download: rate(speed.download), upload: rate(speed.upload) })
      : speed
        ? t('row.noSpeedLimit')
        : t('row.rateLimit', { rateLimit }),
    sharedUsers === 'unlimited' ? t('row.sharedUnlimited') : t('row.shared', { count: sharedUsers }),
    sessionTimeout > 0 ? t('row.timeout', { time: format.duration(sessionTimeout, 4) }) : t('row.noTimeout'),
  ];
  return (
    <ListRow
      title={name}
      onPress={onOpen}
      control={
        <IconButton
          icon="trash-can-outline"
          label={t('row.delete', { name })}
          disabled={!onDelete}
          onPress={() => onDelete?.()}
        />
      }
    >
      {terms && (
        <Row wrap style={{ rowGap: 0, alignItems: 'baseline' }}>
          {cardPrice(terms) > 0 && (
            <Text kind="figure" color="accent">
              {money(cardPrice(terms))}
            </Text>
          )}
          {terms.validity > 0 && (
            <Text kind="label">{t('row.validity', { time: format.duration(terms.validity, 4) })}</Text>
          )}
        </Row>
      )}
      <Text kind="small" color="muted">
        {facts[0]}
      </Text>
      <Text kind="small" color="muted">
        {facts.slice(1).join(' · ')}
      </Text>
      {children}
    </ListRow>
  );
}
