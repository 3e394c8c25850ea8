import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/connection/connection';
import { Icon } from '@/ui/controls/icon';
import { useFormat } from '@/ui/format/use-format';
import { Grid, Row, useWideWindow } from '@/ui/layout';
import { Tile } from '@/ui/layout/tile';
import { StaleContext, Text } from '@/ui/text';
import { space, TARGET, themedStyles } from '@/ui/theme';

/** A longer word for Sell would not fit half a small phone in the largest type. */
const HERO_LETTERS = 4;

/** What an operator does all day: sell, check a code, see who is online. */
export const JobTiles = memo(function JobTiles({ online }: { online: number | undefined }): ReactNode {
  const { t } = useTranslation('dashboard');
  const format = useFormat();
  const styles = useStyles();
  const wide = useWideWindow();
  const go = useGo();
  const sellKind = wide || t('sell').length <= HERO_LETTERS ? 'hero' : 'figure';
  const small = [styles.job, !wide && styles.low];
  return (
    <Grid>
      <Tile mango aria-label={t('sell')} style={styles.job} onPress={() => go.push('sell')}>
        <Row wrap style={styles.centred}>
          <Icon name="ticket-confirmation" color="onMango" size={36} />
          <Text kind={sellKind} color="onMango" maxFontSizeMultiplier={1.4} style={styles.words}>
            {t('sell')}
          </Text>
        </Row>
      </Tile>
      <Row gap={wide ? 'md' : 'sm'} style={[styles.pair, !wide && styles.stacked]}>
        <Tile aria-label={t('check')} style={small} onPress={() => go.push('check')}>
          <Row style={wide && styles.centred}>
            <Icon name="text-search" color="accent" />
            <StaleContext value={false}>
              <Text kind="strong" style={styles.words}>
                {t('check')}
              </Text>
            </StaleContext>
          </Row>
        </Tile>
        <Tile style={small} onPress={() => go.navigate('active')}>
          <Row wrap style={[styles.tight, wide && styles.centred]}>
            <Text kind="figure" color="accent">
              {online === undefined ? '–' : format.number(online)}
            </Text>
            <Text kind="label" style={styles.words}>
              {t('activeUsers')}
            </Text>
          </Row>
        </Tile>
      </Row>
    </Grid>
  );
});

const useStyles = themedStyles(() => ({
  job: { minHeight: TARGET, justifyContent: 'center' },
  low: { paddingVertical: space.xs, paddingHorizontal: space.sm },
  pair: { flexGrow: 1, alignItems: 'stretch' },
  stacked: { flexDirection: 'column' },
  centred: { justifyContent: 'center' },
  tight: { rowGap: 0 },
  words: { flexShrink: 1 },
}));
