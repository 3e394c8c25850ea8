import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/connection/connection';
import { useSalesCopy } from '@/connection/use-sales';
import { Icon } from '@/ui/controls/icon';
import { Row } from '@/ui/layout';
import { Tile } from '@/ui/layout/tile';
import { Text } from '@/ui/text';

/** For the Dashboard of a shop that has taken a member's payment. It asks the router nothing. */
export const MembersTile = memo(function MembersTile(): ReactNode {
  const { t } = useTranslation('members');
  const go = useGo();
  if (!useSalesCopy().data?.ledger.books.all('member').length) return null;
  return (
    <Tile aria-label={t('title')} style={{ flexGrow: 0 }} onPress={() => go.push('members')}>
      <Row>
        <Icon name="home-account" color="accent" />
        <Text kind="strong" style={{ flex: 1 }}>
          {t('title')}
        </Text>
        <Icon name="chevron-right" color="muted" />
      </Row>
    </Tile>
  );
});
