import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '@/connection/use-site';
import { cardPrice, termsOf } from '@/hotspot/plan';
import { readRateLimit } from '@/hotspot/profiles/speed';
import type { Profile } from '@/routeros/menus/profiles';
import { IconButton } from '@/ui/controls/button';
import { useFormat } from '@/ui/format/use-format';
import { Row, useWideWindow } from '@/ui/layout';
import { Cells } from '@/ui/layout/columns';
import { ListRow } from '@/ui/lists/list-row';
import { Text } from '@/ui/text';
import { MOST_FRAME_ZOOM } from '@/ui/theme';

const COLUMNS = { price: 5, speed: 4, logins: 4 };

interface Props {
  profile: Profile;
  onOpen: () => void;
  /** Absent while nothing may be deleted. */
  onDelete: (() => void) | undefined;
  /** A badge for the state of its plan. */
  children?: ReactNode;
}

function useLimitTexts({ rateLimit, sharedUsers, sessionTimeout }: Profile): [speed: string, logins: string] {
  const { t } = useTranslation('profiles');
  const format = useFormat();
  const rate = (bits: number): string => (bits > 0 ? format.bitRate(bits) : t('unlimited'));

  function speedText(): string {
    const speed = readRateLimit(rateLimit);
    if (!speed) return t('row.rateLimit', { rateLimit });
    if (speed.download === 0 && speed.upload === 0) return t('row.noSpeedLimit');
    return t('row.speed', { download: rate(speed.download), upload: rate(speed.upload) });
  }

  const logins = [
    sharedUsers === 'unlimited' ? t('row.sharedUnlimited') : t('row.shared', { count: sharedUsers }),
    sessionTimeout > 0 ? t('row.timeout', { time: format.duration(sessionTimeout, 4) }) : t('row.noTimeout'),
  ];
  return [speedText(), logins.join(' · ')];
}

export function ProfileRow({ profile, onOpen, onDelete, children }: Props): ReactNode {
  const { t } = useTranslation('profiles');
  const format = useFormat();
  const money = useMoney();
  const wide = useWideWindow();
  const [speed, logins] = useLimitTexts(profile);
  const terms = termsOf(profile);
  const price = (
    <Row wrap style={{ flexShrink: 1, rowGap: 0, alignItems: 'baseline' }}>
      {cardPrice(terms) > 0 && (
        <Text kind="figure" color="accent" maxFontSizeMultiplier={MOST_FRAME_ZOOM}>
          {money(cardPrice(terms))}
        </Text>
      )}
      {terms.validity > 0 && (
        <Text kind="label">{t('row.validity', { time: format.duration(terms.validity, 4) })}</Text>
      )}
    </Row>
  );
  return (
    <ListRow
      title={profile.name}
      onPress={onOpen}
      trailing={
        wide ? (
          <Row style={{ width: '78%' }}>
            <Cells shares={COLUMNS} cells={{ price, speed, logins }} />
          </Row>
        ) : undefined
      }
      control={
        <IconButton
          icon="trash-can-outline"
          label={t('row.delete', { name: profile.name })}
          disabled={!onDelete}
          onPress={() => onDelete?.()}
        />
      }
    >
      {!wide && (
        <>
          {price}
          <Text kind="small" color="muted">
            {speed}
          </Text>
          <Text kind="small" color="muted">
            {logins}
          </Text>
        </>
      )}
      {children}
    </ListRow>
  );
}
