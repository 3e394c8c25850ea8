import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Figure } from '@/ui/facts';
import { useFormat } from '@/ui/format/use-format';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { StaleContext, Text } from '@/ui/text';
import { themedStyles } from '@/ui/theme';
import { Tile } from '@/ui/tile';
import { useGo } from '../connection/connection';
import { useOnlineCount } from './readings';

export function SellTile(): ReactNode {
  const { t } = useTranslation('dashboard');
  const styles = useStyles();
  const go = useGo();
  return (
    <Tile mango aria-label={t('sell')} style={styles.job} onPress={() => go.push('sell')}>
      <Row wrap style={styles.centred}>
        <Icon name="ticket-confirmation" color="onMango" size={36} />
        <Text kind="hero" color="onMango" maxFontSizeMultiplier={1.4} style={styles.words}>
          {t('sell')}
        </Text>
      </Row>
    </Tile>
  );
}

export function CheckTile(): ReactNode {
  const { t } = useTranslation('dashboard');
  const styles = useStyles();
  const go = useGo();
  return (
    <Tile aria-label={t('check')} style={styles.job} onPress={() => go.push('check')}>
      <Row>
        <Icon name="text-search" color="accent" size={30} />
        <StaleContext value={false}>
          <Text kind="heading" role={undefined} style={styles.words}>
            {t('check')}
          </Text>
        </StaleContext>
      </Row>
    </Tile>
  );
}

export function OnlineTile(): ReactNode {
  const { t } = useTranslation('dashboard');
  const format = useFormat();
  const go = useGo();
  const online = useOnlineCount();
  return (
    <Tile onPress={() => go.navigate('active')}>
      <Figure label={t('activeUsers')} value={online === undefined ? '–' : format.number(online)} />
    </Tile>
  );
}

const useStyles = themedStyles(() => ({
  job: { minHeight: 80, justifyContent: 'center' },
  centred: { justifyContent: 'center' },
  words: { flexShrink: 1 },
}));
