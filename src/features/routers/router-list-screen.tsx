import { router as navigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { routers } from '@/storage/tables/routers';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { useRecords } from '@/ui/stored';
import { Text } from '@/ui/text';
import { Tile } from '@/ui/tile';
import { DEMO_ROUTER_ID } from '../connection/connection';

export function RouterListScreen(): ReactNode {
  const { t } = useTranslation(['routers', 'common']);
  const saved = useRecords(routers);
  const open = (id: string): void => navigation.push(`/router/${id}/dashboard`);
  return (
    <Screen
      title={t('title')}
      leading={null}
      footer={
        <Button
          grow
          kind="primary"
          icon="plus"
          label={t('common:add')}
          onPress={() => navigation.push('/routers/new')}
        />
      }
    >
      {saved.length === 0 && (
        <EmptyState
          icon="router-wireless"
          title={t('empty.title')}
          text={t('empty.text')}
          actions={[{ label: t('demo'), onPress: () => open(DEMO_ROUTER_ID) }]}
        />
      )}
      {saved.map((router) => (
        <Tile key={router.id} onPress={() => open(router.id)}>
          <Text kind="strong">{router.name}</Text>
          <Text color="muted">{router.host}</Text>
          <Row>
            <Badge label={t(`status.${router.lastStatus}`)} />
          </Row>
        </Tile>
      ))}
    </Screen>
  );
}
